import multipart from '@fastify/multipart';

import { Problem } from '../../rules/Problem.js';
import { MAX_FILE_BYTES, MEGABYTE } from '../../rules/records.js';
import { digest } from '../secrets.js';
import { input } from './schemas.js';

// The parser cuts a file at its limit, so it must let through enough for the file to be refused.
const MAX_FORM_BYTES = MAX_FILE_BYTES + MEGABYTE;
const LIMITS = { fileSize: MAX_FORM_BYTES, fields: 20, fieldSize: 2048 };

const badForm = cause => new Problem('bad_input', { cause });

/** Yields the bytes of a form's one file, and returns its fields, whether they come before or after. */
async function* readForm(request) {
  const fields = {};
  let file;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.value;
        continue;
      }
      if (file) throw badForm('the form has more than one file');
      file = part.file;
      yield* file;
      if (file.truncated) throw new Problem('upload_broken');
    }
  } catch (cause) {
    throw cause instanceof Problem ? cause : new Problem('upload_broken', undefined, { cause });
  }
  if (!file) throw badForm('the form has no file');
  return fields;
}

const assertFields = (request, fields, shape) => {
  const validate = request.compileValidationSchema(shape, 'body');
  if (validate(fields)) return;
  const [{ instancePath, message }] = validate.errors;
  throw badForm(`${instancePath.slice(1) || 'the form'} ${message}`);
};

const uploadOf = (request, shape) => {
  if (request.validationError?.validationContext === 'params') throw request.validationError;
  if (!request.isMultipart()) throw new Problem('wrong_content_type');
  if (request.headers['content-length'] > MAX_FORM_BYTES) throw new Problem('file_too_large');

  async function* content() {
    const sent = yield* readForm(request);
    const fields = Object.fromEntries(shape.required.map(name => [name, sent[name]]));
    assertFields(request, fields, shape);
    Object.assign(upload, fields);

    const { attempt } = request.caller;
    if (attempt) attempt.fingerprint = digest(JSON.stringify([request.params, fields]));
  }
  const upload = { content: content() };
  return upload;
};

/**
 * A route that takes a form of `fields` and one file: `handle(context, request, upload)`. The upload
 * holds its fields only once its `content` has been read to the end.
 */
export const uploadRoute = ({ fields: properties, handle, ...route }) => {
  const shape = input(properties);
  return {
    ...route,
    method: 'POST',
    status: 201,
    // The body's schema only documents it. A stream's fields are checked as they arrive.
    body: input({ ...properties, file: { type: 'string', format: 'binary' } }),
    schema: { consumes: ['multipart/form-data'] },
    options: { attachValidation: true },
    prepare: scope => scope.register(multipart, { limits: LIMITS }),
    handle: async (context, request) => {
      try {
        return await handle(context, request, uploadOf(request, shape));
      } finally {
        // Most clients read no answer until they have sent everything.
        request.raw.unpipe().resume();
      }
    },
  };
};
