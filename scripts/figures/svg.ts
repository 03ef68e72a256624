import { ContentError } from '../ContentError';

/** SVG markup with its size. Its coordinate system starts at 0,0. */
export interface Drawing {
  width: number;
  height: number;
  markup: string;
  /** Whether its image has a transparent background and no margin, so that the app can composite it. */
  isTransparent?: boolean;
}

/** Returns the drawing of a figure id (`stop`) or of a part id (`pictograms/cow`). */
export type DrawingResolver = (id: string) => Drawing;

const SVG_FILE_PATTERN = /^<svg xmlns="[^"]+" viewBox="0 0 ([\d.]+) ([\d.]+)">(.*)<\/svg>$/s;
const USE_ELEMENT_PATTERN = /<use\b([^>]*?)(?:\/>|>\s*<\/use>)/g;

export function parseSvgFile(source: string, fileName: string): Drawing {
  const [, width, height, markup] = SVG_FILE_PATTERN.exec(source.replaceAll('\r\n', '\n').trim()) ?? [];
  if (markup === undefined) {
    throw new ContentError(
      `${fileName}: the root element must be <svg xmlns="…" viewBox="0 0 width height">.`,
    );
  }
  return { width: Number(width), height: Number(height), markup };
}

function readAttribute(attributes: string, name: string): string | undefined {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(attributes)?.[1];
}

/** Returns the size attributes that a `<use>` element omits, from the aspect ratio of its target. */
function completeSize(attributes: string, target: Drawing): string {
  const width = readAttribute(attributes, 'width');
  const height = readAttribute(attributes, 'height');
  if (width && height) return '';
  if (width) return `height="${(Number(width) * target.height) / target.width}"`;
  if (height) return `width="${(Number(height) * target.width) / target.height}"`;
  return `width="${target.width}" height="${target.height}"`;
}

/** Prefixes the element ids that `markup` declares, so that two drawings can use the same id. */
function scopeElementIds(markup: string, drawingId: string): string {
  const declaredIds = new Set([...markup.matchAll(/\sid="([^"]+)"/g)].map(([, id]) => id));
  return markup.replace(/(\sid="|href="#|url\(#)([^")]+)/g, (reference, prefix: string, id: string) =>
    declaredIds.has(id) ? `${prefix}${drawingId}.${id}` : reference,
  );
}

/** Returns the drawing `rootId` with every drawing that it references embedded as a `<symbol>`. */
export function linkDrawing(rootId: string, resolveDrawing: DrawingResolver): Drawing {
  const symbolsById = new Map<string, string>();

  function linkMarkup(drawingId: string, ancestorIds: string[]): string {
    if (ancestorIds.includes(drawingId)) throw new ContentError(`Drawing "${drawingId}" references itself.`);
    const markup = scopeElementIds(resolveDrawing(drawingId).markup, drawingId);
    return markup.replace(USE_ELEMENT_PATTERN, (element, attributes: string) => {
      const targetId = readAttribute(attributes, 'href')?.slice(1);
      if (!targetId) throw new ContentError(`Drawing "${drawingId}" has a <use> element without href="#id".`);
      if (targetId.startsWith(`${drawingId}.`)) return element;
      const target = resolveDrawing(targetId);
      const content = linkMarkup(targetId, [...ancestorIds, drawingId]);
      const viewBox = `0 0 ${target.width} ${target.height}`;
      symbolsById.set(
        targetId,
        `<symbol id="${targetId}" viewBox="${viewBox}" overflow="visible">${content}</symbol>`,
      );
      return `<use${attributes} ${completeSize(attributes, target)}/>`;
    });
  }

  const markup = linkMarkup(rootId, []);
  return { ...resolveDrawing(rootId), markup: `<defs>${[...symbolsById.values()].join('')}</defs>${markup}` };
}

/** Replaces each `var(--name)` with its palette colour; resvg does not support CSS variables. */
export function applyPalette(markup: string, palette: Record<string, string>): string {
  return markup.replace(/var\(--([\w-]+)\)/g, (_reference, name: string) => {
    const color = palette[name];
    if (!color) throw new ContentError(`Colour "${name}" is not in palette.yaml.`);
    return color;
  });
}
