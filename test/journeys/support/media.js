import { expect } from '@playwright/test';

export const WITH_MEDIA = { permissions: ['camera', 'microphone'] };

/** Runs in the page: notes each track, connection and socket that the app opens. */
const keepWatch = () => {
  const opened = { tracks: [], connections: [], sockets: [], prompt: null };
  const noting = (Class, list) =>
    new Proxy(Class, { construct: (_, args) => list[list.push(new Class(...args)) - 1] });
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);

  mediaDevices.getUserMedia = async constraints => {
    if (constraints.video) await opened.prompt?.promise;
    // A small, slow picture costs little to encode.
    const video = constraints.video && { width: 160, height: 120, frameRate: 5 };
    const stream = await getUserMedia({ ...constraints, video });
    opened.tracks.push(...stream.getTracks());
    return stream;
  };
  Object.assign(window, {
    opened,
    RTCPeerConnection: noting(RTCPeerConnection, opened.connections),
    WebSocket: noting(WebSocket, opened.sockets),
  });
};

/** A person whose calls can be looked into: what arrives, and which devices are on. */
export const watchingMedia = async person => {
  const { page } = person;
  await page.evaluate(keepWatch);

  const stats = () =>
    page.evaluate(async () => [
      ...((await window.opened.connections.at(-1)?.getStats()) ?? []).values(),
    ]);
  const arriving = async (kind, figure) =>
    (await stats()).find(each => each.type === 'inbound-rtp' && each.kind === kind)?.[figure] ?? 0;
  // Each reading is held against the one before, since a new connection counts from zero.
  const keepsArriving = async (kind, figure) => {
    let latest = Infinity;
    const growth = async () => {
      const earlier = latest;
      latest = await arriving(kind, figure);
      return latest - earlier;
    };
    await expect.poll(growth, { timeout: 20_000, intervals: [250] }).toBeGreaterThan(0);
  };

  return {
    ...person,
    stats,
    hears: () => keepsArriving('audio', 'totalAudioEnergy'),
    seesVideo: () => keepsArriving('video', 'framesDecoded'),
    /** Every track so far, as 'audio on', 'video off' or 'video ended'. */
    tracks: () =>
      page.evaluate(() =>
        window.opened.tracks.map(({ kind, enabled, readyState }) => {
          if (readyState === 'ended') return `${kind} ended`;
          return `${kind} ${enabled ? 'on' : 'off'}`;
        })
      ),
    /** Keeps the next camera prompt open, and gives the way to allow it. */
    holdCameraPrompt: async () => {
      await page.evaluate(() => void (window.opened.prompt = Promise.withResolvers()));
      return () => page.evaluate(() => window.opened.prompt.resolve());
    },
    /** Kills the media path and the socket, as moving from Wi-Fi to mobile data does. */
    changeNetwork: () =>
      page.evaluate(() =>
        [window.opened.connections, window.opened.sockets].forEach(list => list.at(-1).close())
      ),
  };
};
