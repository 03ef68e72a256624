import path from 'node:path';

import { z } from 'zod';

import { groupBy } from '../../domain/collections';
import { FIGURE_FAMILIES, type FigureFamily } from '../../domain/content';
import { ContentError } from '../ContentError';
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

function checkSharedPictures(entries: CatalogEntry[]): void {
  for (const [picture, figures] of groupBy(entries, (entry) => entry.picture)) {
    if (figures.length > 1) {
      const figureIds = figures.map(({ id }) => id).join(', ');
      throw new ContentError(`Picture ${picture} has ${figures.length} drawings: ${figureIds}.`);
    }
  }
}

export function readFigureCatalog(figuresDirectory: string): CatalogEntry[] {
  const entries = FIGURE_FAMILIES.flatMap((family) => {
    const entriesById = readYamlFile(
      path.join(figuresDirectory, 'catalog', `${family}.yaml`),
      catalogFileSchema,
    );
    return Object.entries(entriesById).map(([id, entry]) => ({ id, family, ...entry }));
  });
  checkSharedPictures(entries);
  return entries;
}
