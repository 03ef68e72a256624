/** Usage: startDevServer.ts [--sample] [options of `expo start`] */
import { buildSampleContent, DEV_DIRECTORY } from './sampleContent';
import { buildOfficialContent } from '../../scripts/content/buildOfficialContent';
import { PROJECT_DIRECTORY } from '../../scripts/paths';
import { ListUnavailableError } from '../../scripts/question-list/obtainListPdf';
import { readListManifest } from '../../scripts/question-list/readListManifest';
import { runCommand } from '../../scripts/runCommand';
import { runExpo } from '../../scripts/runExpo';

/** Returns false, after saying why, when the PDF cannot be obtained. */
async function tryBuildOfficialContent(): Promise<boolean> {
  try {
    await buildOfficialContent();
    return true;
  } catch (error) {
    if (!(error instanceof ListUnavailableError)) throw error;
    console.warn(error.message);
    console.warn(`To use the official questions, download ${readListManifest().url}`);
    console.warn('and set QUESTION_LIST_SOURCE to the path of the file.');
    console.warn('Starting with the sample questions instead.');
    process.env.EXPO_PUBLIC_SCENARIO = 'sample';
    return false;
  }
}

runCommand(async () => {
  const options = process.argv.slice(2);
  const usesOfficialList = !options.includes('--sample') && (await tryBuildOfficialContent());
  if (!usesOfficialList) await buildSampleContent();
  const expoOptions = options.filter((option) => option !== '--sample');
  runExpo(usesOfficialList ? PROJECT_DIRECTORY : DEV_DIRECTORY, ['start', ...expoOptions]);
});
