import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseDocument } from 'yaml';
import type { ZodType } from 'zod';

import { ContentError } from './ContentError';
import { PROJECT_DIRECTORY } from './paths';

export function readYamlFile<Value>(filePath: string, schema: ZodType<Value>): Value {
  const displayPath = path.relative(PROJECT_DIRECTORY, filePath);
  const document = parseDocument(readFileSync(filePath, 'utf8'));
  const [syntaxError] = document.errors;
  if (syntaxError) throw new ContentError(`${displayPath}: ${syntaxError.message.split('\n')[0]}`);

  const result = schema.safeParse(document.toJS());
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ContentError(`${displayPath}: ${issue?.path.join('.')}: ${issue?.message}`);
}
