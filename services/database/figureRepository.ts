import { eq, inArray, ne, sql } from 'drizzle-orm/sql';

import { figures, intersections } from './contentSchema';
import type { Executor } from './createDatabase';
import type { FigureSummary, StoredFigure } from '../../domain/content';
import type { Intersection } from '../../domain/intersection';

const figureSummaryColumns = {
  id: figures.id,
  assetName: figures.assetName,
  name: figures.name,
  family: figures.family,
  hasScene: figures.hasScene,
};

export const questionFigureColumns = {
  id: figures.id,
  assetName: figures.assetName,
  description: figures.description,
  hasScene: figures.hasScene,
};

export function selectFigures(executor: Executor, figureIds: string[]): Promise<StoredFigure[]> {
  return executor.select().from(figures).where(inArray(figures.id, figureIds));
}

export async function selectFigure(executor: Executor, figureId: string): Promise<StoredFigure> {
  const [figure] = await selectFigures(executor, [figureId]);
  if (!figure) throw new Error(`No figure has id ${figureId}.`);
  return figure;
}

/** Returns the figures of the sign library, in catalog order. */
export function selectFigureSummaries(executor: Executor): Promise<FigureSummary[]> {
  return executor
    .select(figureSummaryColumns)
    .from(figures)
    .where(ne(figures.family, 'diagrams'))
    .orderBy(sql`rowid`);
}

/** Returns the figures that have steps, from easy to hard. */
export function selectSceneFigures(executor: Executor): Promise<FigureSummary[]> {
  return executor
    .select(figureSummaryColumns)
    .from(intersections)
    .innerJoin(figures, eq(figures.id, intersections.figureId))
    .orderBy(sql`${intersections}.rowid`);
}

export async function selectIntersection(executor: Executor, figureId: string): Promise<Intersection> {
  const [intersection] = await executor
    .select()
    .from(intersections)
    .where(eq(intersections.figureId, figureId));
  if (!intersection) throw new Error(`No intersection has figureId ${figureId}.`);
  return intersection;
}
