import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { ContentError } from '../ContentError';
import { listFiles } from '../listFiles';
import { readYamlFile } from '../readYamlFile';
import { drawStack, stackSchema } from './drawStack';
import { drawIntersection } from './intersection/drawIntersection';
import { sceneSchema } from './intersection/schema';
import { applyPalette, linkDrawing, parseSvgFile, type Drawing, type DrawingResolver } from './svg';

/** A part's id includes its directory (`pictograms/cow`); a figure's id is its file name alone. */
function indexSourceFiles(figuresDirectory: string, stackIds: string[]): Map<string, string> {
  const pathsById = new Map(stackIds.map((id) => [id, path.join(figuresDirectory, 'stacks.yaml')]));
  for (const filePath of listFiles(figuresDirectory, 'parts/*/*.svg')) {
    pathsById.set(`${path.basename(path.dirname(filePath))}/${path.parse(filePath).name}`, filePath);
  }
  for (const filePath of listFiles(figuresDirectory, ['drawings/*/*.svg', 'intersections/*.yaml'])) {
    const id = path.parse(filePath).name;
    const otherPath = pathsById.get(id);
    if (otherPath) throw new ContentError(`Drawing "${id}" is defined in ${otherPath} and in ${filePath}.`);
    pathsById.set(id, filePath);
  }
  return pathsById;
}

export function readPalette(figuresDirectory: string): Record<string, string> {
  return readYamlFile(path.join(figuresDirectory, 'palette.yaml'), z.record(z.string(), z.string()));
}

/** Returns a resolver that loads each drawing once, with its references and colours unresolved. */
export function createDrawingResolver(figuresDirectory: string): DrawingResolver {
  const stacks = readYamlFile(path.join(figuresDirectory, 'stacks.yaml'), z.record(z.string(), stackSchema));
  const pathsById = indexSourceFiles(figuresDirectory, Object.keys(stacks));
  const drawingsById = new Map<string, Drawing>();

  function loadDrawing(id: string): Drawing {
    const stack = stacks[id];
    if (stack) return drawStack(stack, resolveDrawing);
    const filePath = pathsById.get(id);
    if (!filePath) throw new ContentError(`No drawing has the id "${id}".`);
    if (path.extname(filePath) === '.yaml') {
      return drawIntersection(readYamlFile(filePath, sceneSchema), resolveDrawing).figure;
    }
    return parseSvgFile(readFileSync(filePath, 'utf8'), path.relative(figuresDirectory, filePath));
  }

  function resolveDrawing(id: string): Drawing {
    const drawing = drawingsById.get(id) ?? loadDrawing(id);
    drawingsById.set(id, drawing);
    return drawing;
  }

  return resolveDrawing;
}

/** Returns a function from a figure id to its self-contained drawing. */
export function createFigureLinker(figuresDirectory: string): (figureId: string) => Drawing {
  const palette = readPalette(figuresDirectory);
  const resolveDrawing = createDrawingResolver(figuresDirectory);

  return (figureId) => {
    try {
      const drawing = linkDrawing(figureId, resolveDrawing);
      return { ...drawing, markup: applyPalette(drawing.markup, palette) };
    } catch (error) {
      if (error instanceof ContentError) throw new ContentError(`Figure "${figureId}": ${error.message}`);
      throw error;
    }
  };
}
