import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseLesson } from '../../domain/lesson';
import { ContentError } from '../ContentError';
import { PROJECT_DIRECTORY } from '../paths';

/** Returns why the app cannot display `block` as its author intends, or null if it can. */
function findBlockFault(block: string): string | null {
  if (/^#(?!# )/m.test(block)) return 'Expected "## " at the start of a heading.';
  if (/^## /m.test(block) && block.includes('\n')) return 'Expected blank lines around a heading.';
  if (block.indexOf('![') > 0) return 'Expected a blank line before a figure.';
  if (/\n\|/.test(block) && !block.startsWith('|')) return 'Expected a blank line before a table.';
  if (block.split('**').length % 2 === 0) return 'Expected a closing "**".';
  try {
    parseLesson(block);
    return null;
  } catch (error) {
    if (error instanceof SyntaxError) return error.message;
    throw error;
  }
}

/** Returns the validated Markdown of a lesson, with LF line ends and no byte order mark. */
export function readLesson(filePath: string): string {
  const markdown = new TextDecoder().decode(readFileSync(filePath)).replaceAll('\r\n', '\n').normalize();
  for (const { 0: block, index } of markdown.matchAll(/^.*\S.*(?:\n.*\S.*)*/gm)) {
    const fault = findBlockFault(block);
    if (fault) {
      const lineNumber = markdown.slice(0, index).split('\n').length;
      throw new ContentError(`${path.relative(PROJECT_DIRECTORY, filePath)}:${lineNumber}: ${fault}`);
    }
  }
  return markdown.trim();
}
