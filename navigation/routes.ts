import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Topics: { section: 'topics' | 'signs' | 'guides' } | undefined;
  Review: { section?: 'errors' | 'saved'; topicId?: string } | undefined;
  Stats: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Exam: { sessionId: string };
  ExamResult: { sessionId: string };
  Quiz: { sessionId: string };
  TopicDetail: { topicId: string };
  Step: { topicId: string; sectionId: string };
  Rule: { groupId: string };
  Guide: { guideId: string };
  Glossary: undefined;
  FinalReview: undefined;
  ErrorList: { topicId?: string };
  Intersections: undefined;
  Intersection: { figureId: string; mode?: 'watch' | 'practice' };
  SignDetail: { figureId: string };
  FigureViewer: { figureId: string };
  Question: { questionId: string };
  Search: undefined;
  ContentSource: undefined;
  ImageCredits: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation`. */
    interface RootParamList extends RootRoutes {}
  }
}
