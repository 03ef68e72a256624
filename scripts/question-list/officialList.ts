import { readFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';

import { computeSha256 } from '../computeSha256';
import { listFiles } from '../listFiles';
import { CACHE_DIRECTORY, SHARED_DIRECTORY } from '../paths';
import { readThroughCache } from '../readThroughCache';
import { obtainListPdf } from './obtainListPdf';
import type { QuestionList } from './parseQuestionList';
import { readListManifest } from './readListManifest';

export function obtainOfficialPdf(): Promise<Uint8Array> {
  const locations = {
    source: process.env.QUESTION_LIST_SOURCE,
    sharedDirectory: SHARED_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
  };
  return obtainListPdf(readListManifest(), locations, console.log);
}

/** Parses a question list. The result is cached until the PDF or the parser changes. */
export async function parseWithCache(pdfBytes: Uint8Array): Promise<QuestionList> {
  const parserFiles = [...listFiles(__dirname, '*.ts'), require.resolve('pdfjs-dist/package.json')];
  const parserSources = parserFiles.map((filePath) => readFileSync(filePath, 'utf8'));
  const cacheKey = [computeSha256(pdfBytes), ...parserSources].join();
  const serializedList = await readThroughCache('question-list', cacheKey, async () => {
    console.log('Parsing the question list');
    const { parseQuestionList } = await import('./parseQuestionList');
    return serialize(await parseQuestionList(pdfBytes));
  });
  return deserialize(serializedList) as QuestionList;
}

export async function loadOfficialList(): Promise<QuestionList> {
  return parseWithCache(await obtainOfficialPdf());
}
