import {readFileSync, writeFileSync} from 'node:fs';
import {endpoints, errorCatalogue, type Endpoint} from '@foyer/contract';
import {format} from 'prettier';
import {z} from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const PAGE_PATH = 'docs/api.md';
const GENERATED_MARKER =
  '<!-- `npm run docs:api` writes the rest of this page from the endpoint table. -->';

const recordSchemas = new Map<string, JsonSchema>();

function describeObject({properties = {}, required = []}: JsonSchema): string {
  const fields = Object.entries(properties).map(([name, property]) => {
    const type = describeType(property as JsonSchema);
    return `${name}${required.includes(name) ? '' : '?'}${type === 'string' ? '' : `: ${type}`}`;
  });
  return `{${fields.join(', ')}}`;
}

function describeType(schema: JsonSchema): string {
  const {$ref, anyOf, type, items, prefixItems} = schema;
  const literals = schema.const === undefined ? schema.enum : [schema.const];
  if ($ref) {
    return $ref.replace('#/$defs/', '');
  }
  if (anyOf) {
    return anyOf.map(describeType).join(' or ');
  }
  if (literals) {
    return literals.map(literal => JSON.stringify(literal)).join(' or ');
  }
  if (type === 'array') {
    return `${describeType((prefixItems?.[0] ?? items) as JsonSchema)}[]`;
  }
  return type === 'object'
    ? describeObject(schema)
    : [type].flat().join(' or ');
}

function describeSchema(schema: z.ZodType, io: 'input' | 'output'): string {
  // A named schema becomes a reference only when it is nested.
  const {$defs = {}, items} = z.toJSONSchema(z.array(schema), {io});
  Object.entries($defs).forEach(([name, definition]) =>
    recordSchemas.set(name, definition),
  );
  return `\`${describeType(items as JsonSchema)}\``;
}

function describeEndpoint({
  method,
  path,
  access,
  summary,
  request,
  uploadField,
  response,
}: Endpoint): string {
  const lines = [
    `**\`${method} ${path}\`** (${access}). ${summary}`,
    request && `Takes ${describeSchema(request, 'input')}.`,
    uploadField && `Takes the multipart field \`${uploadField}\`.`,
    response && `Returns ${describeSchema(response, 'output')}.`,
  ];
  return `- ${lines.filter(Boolean).join(' ')}`;
}

async function writeApiReference(): Promise<void> {
  const [introduction] = readFileSync(PAGE_PATH, 'utf8').split(
    GENERATED_MARKER,
  );
  const endpointLines = Object.values(endpoints).map(describeEndpoint);
  const recordLines = [...recordSchemas]
    .map(([name, schema]) => `- **${name}** \`${describeType(schema)}\``)
    .sort();
  const errorLines = Object.entries(errorCatalogue).map(
    ([code, {status, message}]) => `- ${status} \`${code}\`: ${message}`,
  );
  const lines = [
    introduction,
    GENERATED_MARKER,
    '',
    '## Endpoints',
    ...endpointLines,
    '## Records',
    ...recordLines,
    '## Errors',
    ...errorLines,
  ];
  writeFileSync(
    PAGE_PATH,
    await format(lines.join('\n'), {parser: 'markdown'}),
  );
}

void writeApiReference();
