import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useLaunchResult } from '../context/LaunchContext';
import { useColors } from '../context/ThemeContext';
import type { Session } from '../domain/session';
import { usePrefetchOverview } from '../hooks/progressQueries';
import { ContentSourceScreen } from '../screens/ContentSourceScreen';
import { ExamResultScreen } from '../screens/ExamResultScreen';
import { ExamScreen } from '../screens/ExamScreen';
import { FigureViewerScreen } from '../screens/FigureViewerScreen';
import { ImageCreditsScreen } from '../screens/ImageCreditsScreen';
import { QuestionScreen } from '../screens/QuestionScreen';
import { QuizScreen } from '../screens/QuizScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SignDetailScreen } from '../screens/SignDetailScreen';
import { TopicDetailScreen } from '../screens/TopicDetailScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';

const Stack = createNativeStackNavigator<RootRoutes>();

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
  usePrefetchOverview();
  if (!isOnboarded) return <WelcomeScreen onDone={() => setIsOnboarded(true)} />;

  return (
    <NavigationContainer
      initialState={createInitialState(interruptedExam)}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
        {/* Combined with usePreventRemove, the iOS swipe-back gesture can freeze touches. */}
        <Stack.Screen name="Exam" getComponent={() => ExamScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="ExamResult" getComponent={() => ExamResultScreen} />
        <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
        <Stack.Screen name="TopicDetail" getComponent={() => TopicDetailScreen} />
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
    </NavigationContainer>
  );
}
