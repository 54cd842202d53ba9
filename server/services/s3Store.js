import { AwsV4Signer } from 'aws4fetch';

const TIMEOUT_MS = { GET: 10_000, DELETE: 10_000, PUT: 60_000 };

/** Files in a bucket of an S3-compatible server, by path-style addresses. */
export const createS3Store = ({ s3Url, s3Bucket, s3Region, s3AccessKeyId, s3SecretAccessKey }) => {
  const account = {
    service: 's3',
    region: s3Region,
    accessKeyId: s3AccessKeyId,
    secretAccessKey: s3SecretAccessKey,
  };

  const send = async (method, name, { headers, body } = {}) => {
    const url = `${s3Url}/${s3Bucket}/${name}`;
    const signed = await new AwsV4Signer({ ...account, method, url, headers }).sign();

    // The limit ends with the reply's headers: its body goes at the pace of the phone that reads it.
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), TIMEOUT_MS[method]);
    const response = await fetch(url, {
      method,
      headers: signed.headers,
      body,
      duplex: 'half',
      // Without these two, fetch keeps a copy of the whole body in case it must send it again.
      redirect: 'error',
      window: null,
      signal: limit.signal,
    }).finally(() => clearTimeout(timer));

    if (response.ok) return response.body;
    await response.body?.cancel();
    throw Object.assign(new Error('The file store refused.'), { code: `s3_${response.status}` });
  };

  return {
    put: async (name, { content, length }) => {
      const upload = { headers: { 'content-length': length }, body: ReadableStream.from(content) };
      await (await send('PUT', name, upload))?.cancel();
    },
    get: name => send('GET', name),
    remove: async name => (await send('DELETE', name))?.cancel(),
  };
};
