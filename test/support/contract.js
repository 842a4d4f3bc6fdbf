import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

export const { schemas: SCHEMAS } = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components;
