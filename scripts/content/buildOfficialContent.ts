import { CONTENT_DIRECTORY, GENERATED_DIRECTORY } from '../paths';
import { buildContent } from './buildContent';
import { joinOfficialRows } from './joinOfficialRows';
import { obtainOfficialPdf, parseWithCache } from '../question-list/officialList';
import { readListManifest } from '../question-list/readListManifest';

export async function buildOfficialContent(): Promise<void> {
  const pdfBytes = await obtainOfficialPdf();
  await buildContent({
    source: {
      listVersion: readListManifest().listVersion,
      // The manifest in the content directory pins the PDF's hash.
      inputFiles: [],
      loadQuestions: async (authored) => joinOfficialRows((await parseWithCache(pdfBytes)).rows, authored),
    },
    contentDirectory: CONTENT_DIRECTORY,
    outputDirectory: GENERATED_DIRECTORY,
    log: console.log,
  });
}
