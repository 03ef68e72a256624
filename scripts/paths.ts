import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const FIGURES_DIRECTORY = path.join(CONTENT_DIRECTORY, 'figures');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');
export const GENERATED_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets', 'generated');
/** Reports and screenshots. */
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output');
/** Optional reference material beside the repository. */
export const SHARED_DIRECTORY = path.resolve(PROJECT_DIRECTORY, '..', 'shared');
