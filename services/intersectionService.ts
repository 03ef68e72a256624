import { selectFigure, selectIntersection, selectSceneFigures } from './database/figureRepository';
import { selectStudyCandidates } from './database/studyCandidateRepository';
import type { ServiceContext } from './serviceContext';
import type { FigureSummary } from '../domain/content';
import type { Intersection } from '../domain/intersection';

export interface SceneDetail extends Intersection {
  description: string;
  questionCount: number;
  /** The scene's rank from easy to hard, counted from 1. */
  sceneNumber: number;
  sceneCount: number;
  nextFigureId: string | null;
}

export function loadSceneFigures({ database }: ServiceContext): Promise<FigureSummary[]> {
  return database.read(selectSceneFigures);
}

export function loadScene({ database }: ServiceContext, figureId: string): Promise<SceneDetail> {
  return database.read(async (executor) => {
    const sceneIds = (await selectSceneFigures(executor)).map(({ id }) => id);
    const sceneIndex = sceneIds.indexOf(figureId);
    return {
      ...(await selectIntersection(executor, figureId)),
      description: (await selectFigure(executor, figureId)).description,
      questionCount: (await selectStudyCandidates(executor, { figureId })).length,
      sceneNumber: sceneIndex + 1,
      sceneCount: sceneIds.length,
      nextFigureId: sceneIds[sceneIndex + 1] ?? null,
    };
  });
}
