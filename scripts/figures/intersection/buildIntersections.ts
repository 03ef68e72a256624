import path from 'node:path';

import { animateVehicle } from './animateVehicle';
import { drawIntersection } from './drawIntersection';
import { rateDifficulty } from './rateDifficulty';
import { resolveSteps } from './resolveSteps';
import { sceneSchema, type Scene } from './schema';
import type { Intersection, IntersectionImage } from '../../../domain/intersection';
import { computeSha256 } from '../../computeSha256';
import { ContentError } from '../../ContentError';
import { listFiles } from '../../listFiles';
import { readYamlFile } from '../../readYamlFile';
import { createDrawingResolver, readPalette } from '../createFigureLinker';
import { applyPalette, linkDrawing, type Drawing } from '../svg';

/** An image to render with `rasterizeDrawing(drawing, longSide)`. */
export interface ImageSource {
  assetName: string;
  drawing: Drawing;
  longSide: number;
}

/** Pixels on each side. */
const BACKGROUND_SIZE = 1400;
const SPRITE_PIXELS_PER_UNIT = 3;
const ASSET_HASH_LENGTH = 12;

/** Returns the scenes that have steps, from easy to hard, and their distinct images. Rasterises nothing. */
export function buildIntersections(figuresDirectory: string): {
  intersections: Intersection[];
  images: ImageSource[];
} {
  const palette = readPalette(figuresDirectory);
  const resolveDrawing = createDrawingResolver(figuresDirectory);
  const imagesByName = new Map<string, ImageSource>();

  function addImage(source: Drawing, longSide: number): IntersectionImage {
    const assetName = `intersection-${computeSha256(JSON.stringify(source)).slice(0, ASSET_HASH_LENGTH)}.png`;
    if (!imagesByName.has(assetName)) {
      const { markup } = linkDrawing(assetName, (id) => (id === assetName ? source : resolveDrawing(id)));
      const drawing = { ...source, markup: applyPalette(markup, palette), isTransparent: true };
      imagesByName.set(assetName, { assetName, drawing, longSide });
    }
    return { assetName, width: source.width, height: source.height };
  }

  function addSprite(source: Drawing): IntersectionImage {
    return addImage(source, SPRITE_PIXELS_PER_UNIT * Math.max(source.width, source.height));
  }

  function buildScene(figureId: string, scene: Scene): { intersection: Intersection; difficulty: number } {
    const drawn = drawIntersection(scene, resolveDrawing);
    const steps = resolveSteps(scene.steps, drawn);
    const background = addImage(drawn.background, BACKGROUND_SIZE);
    const vehicles = drawn.vehicles
      .map((vehicle) => animateVehicle(vehicle, drawn.canvas, addSprite))
      .sort((a, b) => a.letter.localeCompare(b.letter));
    return {
      intersection: { figureId, background, vehicles, steps },
      difficulty: rateDifficulty(drawn, steps),
    };
  }

  const entries = listFiles(figuresDirectory, 'intersections/*.yaml').flatMap((filePath) => {
    const figureId = path.parse(filePath).name;
    const scene = readYamlFile(filePath, sceneSchema);
    try {
      return scene.steps.length > 0 ? [buildScene(figureId, scene)] : [];
    } catch (error) {
      if (error instanceof ContentError) throw new ContentError(`Figure "${figureId}": ${error.message}`);
      throw error;
    }
  });

  entries.sort(
    (a, b) => a.difficulty - b.difficulty || a.intersection.figureId.localeCompare(b.intersection.figureId),
  );
  return {
    intersections: entries.map(({ intersection }) => intersection),
    images: [...imagesByName.values()],
  };
}
