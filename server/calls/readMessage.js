const SEAT_ID = /^[0-9a-f-]{36}$/;

const parse = data => {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
};

/** The token of a connection's first message, `{ joinToken }`; or null. */
export const readJoinToken = data => {
  const { joinToken } = parse(data);
  return typeof joinToken === 'string' ? joinToken : null;
};

/** Any later message, `{ to, signal }`; or null. What a signal says is the two apps' business. */
export const readSignal = data => {
  const { to, signal } = parse(data);
  return typeof to === 'string' && SEAT_ID.test(to) && signal instanceof Object
    ? { to, signal }
    : null;
};
