import { readFileSync } from 'node:fs';

import type { components, FieldError } from '@eavelight/api';
import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { once } from 'es-toolkit';

export type Schemas = components['schemas'];

const getValidator = once(() => {
  const text = readFileSync(require.resolve('../../server/openapi.json'), 'utf8');
  return addFormats(new Ajv({ strict: false })).addSchema(JSON.parse(text) as object, 'openapi');
});

/** Checks `value` against a component of the real server's OpenAPI document. */
export function findSchemaViolation(schemaName: keyof Schemas, value: unknown): FieldError | null {
  const validator = getValidator();
  validator.validate(`openapi#/components/schemas/${schemaName}`, value);
  const error = validator.errors?.[0];
  if (!error) return null;
  const params = error.params as Record<string, string | undefined>;
  const path = [
    ...error.instancePath.split('/'),
    params.additionalProperty,
    params.missingProperty,
  ];
  return { field: path.filter(Boolean).join('.'), message: error.message ?? error.keyword };
}
