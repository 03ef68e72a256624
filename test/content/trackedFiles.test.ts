import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createStatementFinder } from './support/createStatementFinder';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { GENERATED_DIRECTORY, PROJECT_DIRECTORY } from '../../scripts/paths';

const { questions } = readGeneratedContent(GENERATED_DIRECTORY).tables;
const findStatements = createStatementFinder(questions);
const trackedPaths = execFileSync('git', ['ls-files', '-z'], { cwd: PROJECT_DIRECTORY, encoding: 'utf8' })
  .split('\0')
  .filter(Boolean)
  .map((relativePath) => path.join(PROJECT_DIRECTORY, relativePath))
  .filter(existsSync);

test('no tracked file contains an official statement', () => {
  const matches = trackedPaths.flatMap((filePath) =>
    findStatements(readFileSync(filePath, 'utf8')).map((code) => `${filePath}: question ${code}`),
  );
  expect(trackedPaths.length).toBeGreaterThan(0);
  expect(matches).toEqual([]);
});

test('no tracked file is a PDF or a JPEG', () => {
  expect(trackedPaths.filter((filePath) => /\.(pdf|jpe?g)$/i.test(filePath))).toEqual([]);
});

describe('the statement finder', () => {
  test('detects every statement in questions.json', () => {
    const codes = findStatements(readFileSync(path.join(GENERATED_DIRECTORY, 'questions.json'), 'utf8'));
    expect(new Set(codes).size).toBe(questions.length);
  });

  test('ignores case, accents, punctuation and line wraps', () => {
    const findSample = createStatementFinder([{ id: '1', text: "L'esempio è già pronto, qui" }]);
    expect(findSample('Nota: l’ESEMPIO e gia\r\n  **pronto** qui.')).toEqual(['1']);
  });
});
