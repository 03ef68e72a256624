import path from 'node:path';

import { z } from 'zod';

import { groupBy } from '../../domain/collections';
import { FIGURE_FAMILIES, type FigureFamily } from '../../domain/content';
import { ContentError } from '../ContentError';
import { readYamlFile } from '../readYamlFile';

const diagramSchema = z.strictObject({
  name: z.string().min(1),
  aliases: z.array(z.string().min(1)).default([]),
  description: z.string().min(1),
  meaning: z.string().min(1),
});

const officialFigureSchema = diagramSchema.extend({
  /** The `pictureHash` of the official picture that the figure replaces. */
  picture: z.string().regex(/^[0-9a-f]{12}$/),
});

const figureIdSchema = z.string().regex(/^[a-z][a-z0-9-]*$/);

export type CatalogEntry = z.infer<typeof diagramSchema> & {
  id: string;
  family: FigureFamily;
  picture?: string;
};

function checkSharedPictures(entries: CatalogEntry[]): void {
  for (const [picture, figures] of groupBy(entries, (entry) => entry.picture)) {
    if (picture && figures.length > 1) {
      const figureIds = figures.map(({ id }) => id).join(', ');
      throw new ContentError(`Picture ${picture} has ${figures.length} drawings: ${figureIds}.`);
    }
  }
}

export function readFigureCatalog(figuresDirectory: string): CatalogEntry[] {
  const entries = [...FIGURE_FAMILIES, 'diagrams' as const].flatMap((family) => {
    const entriesById = readYamlFile(
      path.join(figuresDirectory, 'catalog', `${family}.yaml`),
      z.record(figureIdSchema, family === 'diagrams' ? diagramSchema : officialFigureSchema),
    );
    return Object.entries(entriesById).map(([id, entry]) => ({ id, family, ...entry }));
  });
  checkSharedPictures(entries);
  return entries;
}
