import multipart from '@fastify/multipart';

import { Problem } from '../../rules/Problem.js';
import { MAX_FILE_BYTES, MEGABYTE } from '../../rules/records.js';
import { digest } from '../secrets.js';
import { input } from './schemas.js';

// The parser cuts a file at its limit, so it must let through enough for the file to be refused.
const MAX_FORM_BYTES = MAX_FILE_BYTES + MEGABYTE;
const LIMITS = { fileSize: MAX_FORM_BYTES, files: 1, fields: 20, fieldSize: 2048 };

const broken = cause => new Problem('upload_broken', undefined, { cause });

async function* contentOf({ file }) {
  try {
    yield* file;
  } catch (error) {
    throw broken(error);
  }
  if (file.truncated) throw broken();
}

const filePartOf = async request => {
  if (!request.isMultipart()) throw new Problem('wrong_content_type');
  if (request.headers['content-length'] > MAX_FORM_BYTES) throw new Problem('file_too_large');

  const part = await request.file().catch(error => Promise.reject(broken(error)));
  if (!part) throw new Problem('bad_input', { cause: 'the form has no file' });
  return part;
};

const fieldsOf = (request, part, shape) => {
  const fields = Object.fromEntries(shape.required.map(name => [name, part.fields[name]?.value]));
  const validate = request.compileValidationSchema(shape, 'body');
  if (validate(fields)) return fields;

  const [{ instancePath, message }] = validate.errors;
  const subject = instancePath.slice(1) || 'the form, before its file,';
  throw new Problem('bad_input', { cause: `${subject} ${message}` });
};

/** A route that takes a form of `fields` and then a file: `handle(context, request, upload)`. */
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
        if (request.validationError?.validationContext === 'params') throw request.validationError;
        const part = await filePartOf(request);
        const fields = fieldsOf(request, part, shape);

        const { attempt } = request.caller;
        if (attempt) attempt.fingerprint = digest(JSON.stringify([request.params, fields]));
        return await handle(context, request, { ...fields, content: contentOf(part) });
      } finally {
        // Most clients read no answer until they have sent everything.
        request.raw.unpipe().resume();
      }
    },
  };
};
