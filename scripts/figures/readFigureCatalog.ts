import path from 'node:path';

import { z } from 'zod';

import { FIGURE_FAMILIES, type FigureFamily } from '../../domain/content';
import { readYamlFile } from '../readYamlFile';

const catalogEntrySchema = z.strictObject({
  /** The `pictureHash` of the official picture that the figure replaces. */
  picture: z.string().regex(/^[0-9a-f]{12}$/),
  name: z.string().min(1),
  description: z.string().min(1),
  meaning: z.string().min(1),
});

export type CatalogEntry = z.infer<typeof catalogEntrySchema> & { id: string; family: FigureFamily };

const catalogFileSchema = z.record(z.string().regex(/^[a-z][a-z0-9-]*$/), catalogEntrySchema);

export function readFigureCatalog(figuresDirectory: string): CatalogEntry[] {
  return FIGURE_FAMILIES.flatMap((family) => {
    const entriesById = readYamlFile(
      path.join(figuresDirectory, 'catalog', `${family}.yaml`),
      catalogFileSchema,
    );
    return Object.entries(entriesById).map(([id, entry]) => ({ id, family, ...entry }));
  });
}
