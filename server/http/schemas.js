/** The JSON Schema pieces that routes are described with. */
import { MAX_REASON_LENGTH, MAX_SEARCH_LENGTH } from '../../rules/limits.js';
import { PAGE_SIZE } from '../database/paging.js';

export const string = { type: 'string' };
export const boolean = { type: 'boolean' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const id = { type: 'string', format: 'id' };
export const date = { type: 'string', format: 'date' };
export const instant = { type: 'string', format: 'date-time' };
export const anyObject = { type: 'object', additionalProperties: true };

export const text = maxLength => ({ type: 'string', maxLength, format: 'non-blank-text' });
export const oneOf = values => ({ type: 'string', enum: values });
export const whole = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
export const between = (minimum, maximum) => ({ type: 'number', minimum, maximum });
export const arrayOf = (items, limits) => ({ type: 'array', items, ...limits });

export const cityId = text(50);
export const reason = text(MAX_REASON_LENGTH);
export const searchText = { type: 'string', maxLength: MAX_SEARCH_LENGTH, format: 'text' };
export const position = { lat: between(-90, 90), lon: between(-180, 180) };

export const nullable = schema => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** A body or a query. Fields that it does not name are dropped. */
export const input = (required, optional) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

/** The body of a PATCH: at least one of these fields. */
export const changes = fields => ({
  ...input({}, fields),
  anyOf: Object.keys(fields).map(name => ({ required: [name] })),
});

/** A response. Fields that it does not name never leave the server. */
export const output = properties => ({ type: 'object', properties });

export const done = output({ ok: boolean });
export const problem = output({ code: string, message: string, details: anyObject });

/** The optional query fields of every list. */
export const paging = {
  after: text(1000),
  limit: { ...whole(1, PAGE_SIZE.most), default: PAGE_SIZE.usual },
};

export const listOf = (item, extras) =>
  output({ ...extras, items: arrayOf(item), next: nullable(string) });
