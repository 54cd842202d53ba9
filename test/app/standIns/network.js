import { WebSocket } from 'ws';

/** How many requests are `pending`, and those that were `refused`. */
export const network = { pending: 0, refused: [] };

const request = async (url, options) => {
  network.pending += 1;
  try {
    const reply = await fetch(url, options);
    const responseText = await reply.text();
    if (!reply.ok) network.refused.push(`${url}: ${responseText}`);
    return { reply, status: reply.status, responseText };
  } finally {
    network.pending -= 1;
  }
};

/** A `files.download` that really asks the server. */
export const download = async (url, path) =>
  (await request(url)).reply.ok ? `file:///private/${path}` : null;

/** As much of the phone's as axios uses. */
class XMLHttpRequest {
  headers = {};
  onloadend = null;

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  getAllResponseHeaders() {
    return [...this.reply.headers].map(header => header.join(': ')).join('\r\n');
  }

  abort() {
    this.onabort();
  }

  send(body) {
    const { method, url, headers } = this;
    request(url, { method, headers, body }).then(
      answer => Object.assign(this, answer).onloadend(),
      this.onerror
    );
  }
}

// Jest loads this file first, because axios looks for XMLHttpRequest as it is imported.
Object.assign(globalThis, { WebSocket, XMLHttpRequest });
