import { z } from 'zod';

import type { Drawing, DrawingResolver } from './svg';

export const stackSchema = z.strictObject({
  /** Figure or part ids, from top to bottom. */
  items: z.array(z.string()).min(2).max(3),
  /** Whether the items are lettered A, B, C. Unlettered items touch as they do on one post. */
  lettered: z.boolean().default(false),
});

export type Stack = z.infer<typeof stackSchema>;

const POST_GAP = 16;
const LETTERED_GAP = 64;
const LETTER_SIZE = 150;
const LETTER_MARGIN = 50;

/** Draws signs and panels one above the other, centred, each at its own size. */
export function drawStack({ items, lettered }: Stack, resolveDrawing: DrawingResolver): Drawing {
  const gap = lettered ? LETTERED_GAP : POST_GAP;
  const columnWidth = Math.max(...items.map((id) => resolveDrawing(id).width));
  const elements: string[] = [];
  let top = 0;

  for (const [index, id] of items.entries()) {
    const { width, height } = resolveDrawing(id);
    elements.push(`<use href="#${id}" x="${(columnWidth - width) / 2}" y="${top}"/>`);
    if (lettered) {
      const position = `x="${columnWidth + LETTER_MARGIN}" y="${top + (height - LETTER_SIZE) / 2}"`;
      elements.push(`<use href="#letters/${'abc'[index]}" ${position} width="${LETTER_SIZE}"/>`);
    }
    top += height + gap;
  }

  const width = columnWidth + (lettered ? LETTER_MARGIN + LETTER_SIZE : 0);
  return { width, height: top - gap, markup: elements.join('') };
}
