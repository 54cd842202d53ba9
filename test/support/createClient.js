import assert from 'node:assert/strict';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * Calls the API as the holder of `token`. `get`, `post` and the rest give the body, and throw an
 * error with the problem's `status`, `code` and `details` otherwise. `send` gives the whole reply.
 */
export const createClient = ({ server, logLines }, token) => {
  const send = async (method, url, payload, headers) => {
    const authorization = token && { authorization: `Bearer ${token}` };
    const reply = await server.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    if (reply.statusCode === 500) {
      assert.fail(
        `${method} ${url}: ${logLines.find(line => line.includes(reply.headers['x-request-id']))}`
      );
    }
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.rawPayload,
    };
  };

  const bodyOf =
    method =>
    async (...request) => {
      const { status, body } = await send(method.toUpperCase(), ...request);
      if (status >= 400) throw Object.assign(new Error(body.message), { status, ...body });
      return body;
    };

  return { token, send, ...Object.fromEntries(METHODS.map(method => [method, bodyOf(method)])) };
};
