import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, ScrollView, StyleSheet, Text } from 'react-native';

import { App } from '../App';
import { SCENARIOS } from './scenarios';
import { lightColors, spacing } from '../constants/theme';
import type { AppDependencies } from '../services/dependencies';

/** Runs the app on the sample questions in one scenario. Without `initialScenario` it offers the choice. */
export function DevApp({ initialScenario = '' }: { initialScenario?: string }): ReactNode {
  const [scenarioName, setScenarioName] = useState(initialScenario);
  const [dependencies, setDependencies] = useState<AppDependencies>();
  const createDependencies = SCENARIOS[scenarioName];

  useEffect(() => {
    SplashScreen.hide();
    void createDependencies?.().then(setDependencies);
  }, [createDependencies]);

  if (dependencies) return <App dependencies={dependencies} />;
  if (createDependencies) return null;
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <Text style={styles.title}>Scenario</Text>
      {Object.keys(SCENARIOS).map((name) => (
        <Button key={name} title={name} color={lightColors.button} onPress={() => setScenarioName(name)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: lightColors.background },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: 2 * spacing.xxl },
  title: { fontSize: 22, fontWeight: 'bold', color: lightColors.text },
});
