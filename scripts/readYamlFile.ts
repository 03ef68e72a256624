import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';
import type { ZodType } from 'zod';

import { ContentError } from './ContentError';
import { PROJECT_DIRECTORY } from './paths';

function parseYaml(source: string, displayPath: string): unknown {
  try {
    return parse(source);
  } catch (error) {
    throw new ContentError(`${displayPath}: ${(error as Error).message.split('\n')[0]}`);
  }
}

export function readYamlFile<Value>(filePath: string, schema: ZodType<Value>): Value {
  const displayPath = path.relative(PROJECT_DIRECTORY, filePath);
  if (!existsSync(filePath)) throw new ContentError(`${displayPath} is missing.`);
  // TextDecoder removes a byte order mark, which the YAML parser rejects before a sequence.
  const source = new TextDecoder().decode(readFileSync(filePath));

  const result = schema.safeParse(parseYaml(source, displayPath));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ContentError(`${displayPath}: ${issue?.path.join('.')}: ${issue?.message}`);
}
