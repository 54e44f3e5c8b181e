// Extracts the text length limits of request bodies, so that forms and the server share them.
import { readFileSync, writeFileSync } from 'node:fs';

const { schemas } = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components;
const limits = {};

for (const [schemaName, schema] of Object.entries(schemas)) {
  for (const [fieldName, field] of Object.entries(schema.properties ?? {})) {
    // A nullable field has its constraints in the first alternative.
    const { minLength, maxLength } = field.anyOf?.[0] ?? field;
    if (schemaName.endsWith('Request') && maxLength) {
      limits[schemaName] = { ...limits[schemaName], [fieldName]: { minLength, maxLength } };
    }
  }
}

writeFileSync('mobile/src/api/inputLimits.json', `${JSON.stringify(limits, null, 2)}\n`);
