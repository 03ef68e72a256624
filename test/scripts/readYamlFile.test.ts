import path from 'node:path';

import { z } from 'zod';

import { captureContentError } from './support/captureContentError';
import { createTemporaryDirectory } from './support/temporaryFiles';
import { readYamlFile } from '../../scripts/readYamlFile';

function readList(contents) {
  const directory = createTemporaryDirectory({ 'list.yaml': contents });
  return readYamlFile(path.join(directory, 'list.yaml'), z.array(z.string()));
}

test('reads a sequence that directly follows a byte order mark', () => {
  expect(readList('\uFEFF- uno\r\n- due\r\n')).toEqual(['uno', 'due']);
});

test.each([
  ['a missing file', null, 'list.yaml is missing.'],
  ['an unquoted text that starts with an asterisk', '- *uno*', 'list.yaml: Unresolved alias'],
])('rejects %s', async (_title, contents, expectedMessage) => {
  expect(await captureContentError(() => readList(contents))).toContain(expectedMessage);
});
