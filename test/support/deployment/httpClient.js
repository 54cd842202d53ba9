/** Calls a listening server, and throws an error with the `status` and `code` of any problem. */
export const httpClient = (origin, token) => {
  const send = method => async (path, body, headers) => {
    const isJson = body && typeof body !== 'string' && !Buffer.isBuffer(body);
    const response = await fetch(origin + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answer = response.headers.get('content-type').includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    if (response.ok) return answer;
    throw Object.assign(new Error(answer.message), { status: response.status, path, ...answer });
  };
  return { get: send('GET'), post: send('POST'), patch: send('PATCH') };
};

/** A record's original, through its signed link. */
export const download = async (client, recordId) => {
  const { pathname, search } = new URL((await client.get(`/records/${recordId}/link`)).url);
  return client.get(pathname + search);
};
