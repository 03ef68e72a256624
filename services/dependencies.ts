import type { ContentMeta, ContentTables } from '../domain/content';
import type { RandomSource } from '../domain/random';

export type SqlValue = string | number | null;

/** One SQLite connection. At most one call may be pending. */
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
  /** Rejects when the speech engine does not respond. */
  hasItalianVoice: () => Promise<boolean>;
  /** Resolves when the utterance finishes or is stopped, and rejects when it fails. */
  speak: (text: string) => Promise<void>;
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
  /** Receives the cause of every failed launch, read, write, render and utterance. */
  logError: (error: unknown) => void;
  appVersion: string;
}
