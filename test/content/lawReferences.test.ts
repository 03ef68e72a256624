import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readAuthoredContent } from '../../scripts/content/readAuthoredContent';
import { CONTENT_DIRECTORY, SHARED_DIRECTORY } from '../../scripts/paths';

const ROAD_CODE_DIRECTORY = process.env.ROAD_CODE_DIRECTORY || path.join(SHARED_DIRECTORY, 'road-code');

const hasRoadCode = existsSync(ROAD_CODE_DIRECTORY);
if (!hasRoadCode) {
  // Jest discards the console output of a file whose tests are all skipped.
  process.stderr.write(
    `Skipping the citation checks: ${ROAD_CODE_DIRECTORY} does not exist. Set ROAD_CODE_DIRECTORY.\n`,
  );
}
const testWithRoadCode = hasRoadCode ? test : test.skip;

/** An article with a suffix (126-bis) has no entry of its own, so a mention in the act's text counts. */
function hasArticle(articles, articleNumber) {
  if (articles.some(({ number }) => number === articleNumber)) return true;
  const mentionPattern = new RegExp(`\\b${articleNumber}\\b`);
  return articleNumber.includes('-') && articles.some(({ text }) => mentionPattern.test(text));
}

testWithRoadCode.each([
  ['CdS', 'codice-della-strada.json'],
  ['Reg', 'regolamento.json'],
])('every %s citation is an article of %s', (prefix, fileName) => {
  const { articles } = JSON.parse(readFileSync(path.join(ROAD_CODE_DIRECTORY, fileName), 'utf8'));
  const citations = readAuthoredContent(CONTENT_DIRECTORY).groups.flatMap(({ id, law }) =>
    law
      .filter((citation) => citation.startsWith(prefix))
      .map((citation) => ({ groupId: id, articleNumber: citation.split(' ')[1] })),
  );
  expect(citations.length).toBeGreaterThan(0);
  expect(citations.filter(({ articleNumber }) => !hasArticle(articles, articleNumber))).toEqual([]);
});
