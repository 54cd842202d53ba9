import { LogController } from 'fastify';

/** An error's message may quote a row or a request, so only its kind and its place are logged. */
const describeError = error => ({
  type: error.constructor.name,
  code: error.code,
  constraint: error.constraint,
  stack: error.stack
    ?.split('\n')
    .filter(line => /^\s+at /.test(line))
    .join('\n'),
  cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
});

export const loggerOptions = ({ logLevel }, stream) => ({
  level: logLevel,
  stream,
  serializers: { err: describeError, req: ({ method }) => ({ method }) },
});

/** One line a request. It names the route's pattern, since an address can hold a search or a token. */
export class RequestLog extends LogController {
  incomingRequest() {}

  requestCompleted(err, { log, method, routeOptions }, { statusCode, elapsedTime }) {
    const line = {
      method,
      route: routeOptions.url,
      status: statusCode,
      ms: Math.round(elapsedTime),
    };
    if (err) log.error({ ...line, err }, 'Reply failed');
    else log.info(line);
  }
}
