import { eq, inArray, sql } from 'drizzle-orm/sql';

import { figures } from './contentSchema';
import type { Executor } from './createDatabase';
import type { Figure, FigureSummary } from '../../domain/content';

export const figureSummaryColumns = {
  id: figures.id,
  assetName: figures.assetName,
  name: figures.name,
  family: figures.family,
};

export async function selectFigure(executor: Executor, figureId: string): Promise<Figure> {
  const [figure] = await executor.select().from(figures).where(eq(figures.id, figureId));
  if (!figure) throw new Error(`No figure has id ${figureId}.`);
  return figure;
}

/** Returns the figures in catalog order: those in `figureIds`, or all of them. */
export function selectFigureSummaries(executor: Executor, figureIds?: string[]): Promise<FigureSummary[]> {
  return executor
    .select(figureSummaryColumns)
    .from(figures)
    .where(figureIds && inArray(figures.id, figureIds))
    .orderBy(sql`rowid`);
}
