import ajvCompiler from '@fastify/ajv-compiler';

// PostgreSQL cannot store NUL, nor half of a surrogate pair.
const isText = value => !value.includes('\0') && value.isWellFormed();

const FORMATS = {
  id: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
  text: isText,
  'non-blank-text': value => isText(value) && value.trim() !== '',
};

const compilerWith = options =>
  ajvCompiler()({}, { customOptions: { allowUnionTypes: true, formats: FORMATS, ...options } });

/** Addresses hold only text, so their values are coerced. In a body, `true` is never the number 1. */
export const validateStrictly = server => {
  const forBodies = compilerWith({ coerceTypes: false });
  const forAddresses = compilerWith({ coerceTypes: true });
  server.setValidatorCompiler(part => (part.httpPart === 'body' ? forBodies : forAddresses)(part));

  // `?specialty=&date=` asks for no filter.
  server.addHook('preValidation', ({ query }, reply, done) => {
    for (const name in query) if (query[name] === '') delete query[name];
    done();
  });

  // Many clients label every request as JSON, also one with no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done)
  );
};
