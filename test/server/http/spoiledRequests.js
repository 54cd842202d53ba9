import fc from 'fast-check';

import { uploadForm } from '../../support/makeRecords.js';

const SEED = 20270107;
const RANDOM_VALUES_A_FIELD = 3;

const cursor = (...values) => Buffer.from(JSON.stringify(values)).toString('base64url');
const cursorsOf = value => [1, 2, 3].map(length => cursor(...Array(length).fill(value)));

const FOR_ANY_FIELD = [null, true, [], { a: {} }, '', 'a\0b', '\ud800', 1e308];
const BY_NAME = { after: ['x', null, -1, 1e99, 0.5, { a: 1 }, [[]], '\0'].flatMap(cursorsOf) };
const BY_FORMAT = {
  id: ['7', "' or 1=1 --", '00000000-0000-0000-0000-000000000000'],
  date: ['2027-02-30', '0000-01-01', '0001-01-01', '9999-12-31'],
  'date-time': [
    '2027-02-30T10:00:00Z',
    '2027-01-09T23:59:60Z',
    '2027-01-09T10:00:00+05',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
};
const NUMBERS = [-1, 0, 0.5, 1e-320, 2 ** 31, 2 ** 53, '1e999'];
const TEXTS = [' ', 'x', '%_\\', '\'"&|!:*(', '__proto__', 'constructor', '😀ि', 'x'.repeat(9000)];

const valuesFor = (name, { type, format, minimum, maximum, maxLength, enum: choices = [] }) => [
  ...FOR_ANY_FIELD,
  ...(BY_NAME[name] ?? BY_FORMAT[format] ?? (/integer|number/.test(type) ? NUMBERS : TEXTS)),
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), {
    seed: SEED + fc.hash(String(name)),
    numRuns: RANDOM_VALUES_A_FIELD,
  }),
  // The edges of what is allowed, and the field left out.
  ...new Set([...choices, minimum, maximum, maxLength && '₹'.repeat(maxLength), undefined]),
];

/** `[change, value]` for each way of spoiling one part of `valid`, however deep. */
function* spoil(schema, valid) {
  const fields = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  const withField = (name, value) =>
    Object.assign(schema.items ? [] : {}, valid, { [name]: value });
  if (schema.items && valid) yield ['repeated', [...valid, ...valid]];

  for (const [name, field] of Object.entries(fields)) {
    for (const value of valuesFor(name, field)) {
      yield [`${name} = ${JSON.stringify(value)}`, withField(name, value)];
    }
    for (const [change, value] of spoil(field, valid?.[name])) {
      yield [`${name}.${change}`, withField(name, value)];
    }
  }
}

const asText = (fields, encode = String) =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)])
      .map(([name, text]) => [name, encode(text.toWellFormed())])
  );

const schemaIn = (place, { parameters = [] }) => ({
  properties: Object.fromEntries(
    parameters.filter(each => each.in === place).map(({ name, schema }) => [name, schema])
  ),
});

const RAW_BODIES = [
  '{',
  'null',
  '[]',
  '7',
  '{"__proto__":{}}',
  '\0',
  `${'['.repeat(9000)}${']'.repeat(9000)}`,
];
const LABELS = [
  'application/json',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
];

async function* spoiledForms(schema, { body, headers }) {
  const { file, ...fields } = Object.fromEntries(await new Response(body, { headers }).formData());
  for (const [change, spoiled] of spoil(schema, fields))
    yield [change, await uploadForm(asText(spoiled))];
  for (const length of [10, 150, body.length - 60]) {
    yield [`cut to ${length} bytes`, { body: body.subarray(0, length), headers }];
  }
}

async function* spoiledParts(method, operation, valid) {
  for (const [change, params] of spoil(schemaIn('path', operation), valid.params)) {
    yield [change, { params: asText(params, encodeURIComponent) }];
  }
  for (const [change, query] of spoil(schemaIn('query', operation), valid.query)) {
    yield [change, { query: asText(query) }];
  }
  if (method === 'get') return;

  const { 'application/json': json, 'multipart/form-data': form } =
    operation.requestBody?.content ?? {};
  for (const [change, body] of spoil(json?.schema ?? {}, valid.body)) yield [change, { body }];
  if (form) yield* spoiledForms(form.schema, valid);
  for (const label of LABELS) {
    const headers = { 'content-type': label, 'idempotency-key': 'k' };
    const bodies = label.endsWith('json') ? RAW_BODIES : ['x'];
    for (const body of bodies) yield [`${label} ${body}`, { body, headers }];
  }
}

/** `[change, parts]` for each spoiled version of a valid request to an OpenAPI operation. */
export async function* spoiledRequests(method, operation, valid) {
  for await (const [change, parts] of spoiledParts(method, operation, valid)) {
    yield [change, { ...valid, ...parts }];
  }
}
