import type { ContentMeta, ContentTables } from '../domain/content';
import type { RandomSource } from '../domain/random';

export type SqlValue = string | number | null;

/** One SQLite connection. Only reads with different SQL texts may be pending at the same time. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  runQuery: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
  /** Runs one or more statements that have no parameters. */
  runScript: (sql: string) => Promise<void>;
  close: () => Promise<void>;
}

export interface PreferenceStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export type FigureResolution = 'full' | 'thumbnail';

export interface ContentSource {
  meta: ContentMeta;
  /** Evaluates the bundled JSON. Only an import calls it. */
  loadTables: () => Promise<ContentTables>;
  /** Returns null when the asset is missing. */
  getFigureUri: (assetName: string, resolution: FigureResolution) => string | null;
}

export interface SpeechSynthesizer {
  hasItalianVoice: () => Promise<boolean>;
  /** Calls `onEnd` when the utterance finishes, fails or is stopped. */
  speak: (text: string, onEnd: () => void) => void;
  stop: () => void;
}

/** Everything that the app takes from outside. Each entry point and each test passes its own. */
export interface AppDependencies {
  openConnection: () => Promise<SqlConnection>;
  preferenceStore: PreferenceStore;
  content: ContentSource;
  /** Returns milliseconds since the Unix epoch. */
  getCurrentTime: () => number;
  random: RandomSource;
  generateId: () => string;
  speech: SpeechSynthesizer;
  playAnswerHaptic: (isCorrect: boolean) => void;
  appVersion: string;
}
