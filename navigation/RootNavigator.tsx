import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useLaunchResult } from '../context/LaunchContext';
import { GuardedLayer, PressGuard } from '../context/PressGuardContext';
import { useColors } from '../context/ThemeContext';
import type { Session } from '../domain/session';
import { useForegroundRefresh } from '../hooks/progressQueries';
import { ContentSourceScreen } from '../screens/ContentSourceScreen';
import { ErrorListScreen } from '../screens/ErrorListScreen';
import { ExamResultScreen } from '../screens/ExamResultScreen';
import { ExamScreen } from '../screens/ExamScreen';
import { FigureViewerScreen } from '../screens/FigureViewerScreen';
import { FinalReviewScreen } from '../screens/FinalReviewScreen';
import { GlossaryScreen } from '../screens/GlossaryScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { ImageCreditsScreen } from '../screens/ImageCreditsScreen';
import { IntersectionScreen } from '../screens/IntersectionScreen';
import { IntersectionsScreen } from '../screens/IntersectionsScreen';
import { QuestionScreen } from '../screens/QuestionScreen';
import { QuizScreen } from '../screens/QuizScreen';
import { RuleScreen } from '../screens/RuleScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SignDetailScreen } from '../screens/SignDetailScreen';
import { StepScreen } from '../screens/StepScreen';
import { TopicDetailScreen } from '../screens/TopicDetailScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';

const Stack = createNativeStackNavigator<RootRoutes>();

/** From iOS 26 a swipe anywhere goes back by default. This keeps the gesture at the screen's edge. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function createInitialState(interruptedExam: Session | null): InitialState | undefined {
  if (!interruptedExam) return undefined;
  const name = interruptedExam.state === 'active' ? 'Exam' : 'ExamResult';
  return { routes: [{ name: 'Tabs' }, { name, params: { sessionId: interruptedExam.id } }] };
}

/** With inline requires, `getComponent` evaluates a screen's module only when the screen opens. */
export function RootNavigator(): ReactNode {
  const { preferences, interruptedExam } = useLaunchResult();
  const { background } = useColors();
  const [isOnboarded, setIsOnboarded] = useState(preferences.onboarded);
  useForegroundRefresh();
  if (!isOnboarded) return <WelcomeScreen onDone={() => setIsOnboarded(true)} />;

  return (
    <NavigationContainer
      initialState={createInitialState(interruptedExam)}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <PressGuard>
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          screenLayout={({ children }) => <GuardedLayer>{children}</GuardedLayer>}
        >
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
          {/* Combined with usePreventRemove, the iOS swipe-back gesture can freeze touches. */}
          <Stack.Screen name="Exam" getComponent={() => ExamScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="ExamResult" getComponent={() => ExamResultScreen} />
          <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
          <Stack.Screen name="TopicDetail" getComponent={() => TopicDetailScreen} />
          <Stack.Screen name="Step" getComponent={() => StepScreen} />
          <Stack.Screen name="Rule" getComponent={() => RuleScreen} />
          <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
          <Stack.Screen name="Glossary" getComponent={() => GlossaryScreen} />
          <Stack.Screen name="FinalReview" getComponent={() => FinalReviewScreen} />
          <Stack.Screen name="ErrorList" getComponent={() => ErrorListScreen} />
          <Stack.Screen name="Intersections" getComponent={() => IntersectionsScreen} />
          <Stack.Screen name="Intersection" getComponent={() => IntersectionScreen} />
          <Stack.Screen name="SignDetail" getComponent={() => SignDetailScreen} />
          <Stack.Screen
            name="FigureViewer"
            getComponent={() => FigureViewerScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="Question" getComponent={() => QuestionScreen} />
          <Stack.Screen name="Search" getComponent={() => SearchScreen} />
          <Stack.Screen name="ContentSource" getComponent={() => ContentSourceScreen} />
          <Stack.Screen name="ImageCredits" getComponent={() => ImageCreditsScreen} />
        </Stack.Navigator>
      </PressGuard>
    </NavigationContainer>
  );
}
