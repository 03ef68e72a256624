import path from 'node:path';

import { z } from 'zod';

import { CONTENT_DIRECTORY } from '../paths';
import { readYamlFile } from '../readYamlFile';

const listManifestSchema = z.strictObject({
  listVersion: z.iso.date(),
  url: z.url(),
  sha256: z.hash('sha256'),
});

export type ListManifest = z.infer<typeof listManifestSchema>;

export function readListManifest(): ListManifest {
  return readYamlFile(path.join(CONTENT_DIRECTORY, 'question-list.yaml'), listManifestSchema);
}
