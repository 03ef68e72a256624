import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { AppDependencies, ContentSource, FigureResolution } from '../dependencies';
import { expoSpeech } from './expoSpeech';
import { openExpoConnection } from './openExpoConnection';
import { playAnswerHaptic } from './playAnswerHaptic';

/** The module that the content build generates. */
export interface ContentBundle extends Pick<ContentSource, 'meta' | 'loadTables'> {
  /** By asset name: a function that requires the figure's image modules. */
  figureModules: Record<string, () => Record<FigureResolution, number>>;
}

function createContentSource({ meta, loadTables, figureModules }: ContentBundle): ContentSource {
  return {
    meta,
    loadTables,
    getFigureUri(assetName, resolution) {
      const modules = figureModules[assetName]?.();
      return modules ? Asset.fromModule(modules[resolution]).uri : null;
    },
  };
}

/** React Native's console omits an error's `cause`. */
function logError(error: unknown): void {
  console.error(error);
  if (error instanceof Error && error.cause) logError(error.cause);
}

export function createDeviceDependencies(bundle: ContentBundle, databaseFileName: string): AppDependencies {
  return {
    openConnection: () => openExpoConnection(databaseFileName),
    preferenceStore: AsyncStorage,
    content: createContentSource(bundle),
    getCurrentTime: () => Date.now(),
    random: Math.random,
    generateId: randomUUID,
    speech: expoSpeech,
    playAnswerHaptic,
    logError,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
