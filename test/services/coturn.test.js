import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';

import { chromium } from '@playwright/test';

import { systemClock } from '../../server/services/systemClock.js';
import buildPreview from '../journeys/support/buildPreview.js';
import { watchingMedia, WITH_MEDIA } from '../journeys/support/media.js';
import { personAt } from '../journeys/support/person.js';
import { servePreview } from '../journeys/support/servePreview.js';
import { launchOptions } from '../support/chromium.js';
import { createWorld } from '../support/createWorld.js';
import { eventually } from '../support/eventually.js';
import { freePort } from '../support/freePort.js';
import { makeTeleconsult, makeTelePair } from '../support/makeTeleconsults.js';
import { startProgram } from './support/startProgram.js';

const SECRET = 'made-up-turn-secret';

const startCoturn = async () => {
  const port = await freePort();
  const settings = `listening-ip=127.0.0.1 relay-ip=127.0.0.1 listening-port=${port} allow-loopback-peers
    use-auth-secret static-auth-secret=${SECRET} realm=kushal.test no-cli no-tls no-dtls no-tcp-relay
    db=turn.db pidfile=turn.pid log-file=stdout`;
  await startProgram('turnserver', ['-n', ...settings.split(/\s+/).map(each => `--${each}`)]);

  await eventually(() => {
    const probe = connect(port, '127.0.0.1');
    return once(probe, 'connect').finally(() => probe.destroy());
  });
  return `turn:127.0.0.1:${port}`;
};

/** Runs in the page, and leaves it no direct path, like a phone behind a carrier's NAT. */
const allowOnlyRelays = () => {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy: 'relay' });
    }
  };
};

test('two apps with no direct path hear and see each other through coturn', async t => {
  const env = { TURN_URLS: await startCoturn(), TURN_SECRET: SECRET };
  await buildPreview();
  // coturn checks a credential's expiry by the real clock.
  const world = await createWorld({ env, clock: systemClock });
  const site = await servePreview(world);
  const browser = await chromium.launch(launchOptions);
  t.after(() => browser.close().then(site.close).then(world.close));

  const join = async ({ phone }) => {
    const page = await browser.newPage(WITH_MEDIA);
    await page.addInitScript(allowOnlyRelays);
    await page.goto(site.url);
    const person = await watchingMedia(personAt(page, world));
    await person.signIn(phone);
    await person.tap('Join call');
    return person;
  };
  const pair = await makeTelePair(world);
  await makeTeleconsult(world, pair);

  for (const side of [await join(pair.patient), await join(pair.doctor.user)]) {
    await Promise.all([side.hears(), side.seesVideo()]);
    const candidates = (await side.stats()).filter(({ type }) => type === 'local-candidate');
    assert.deepEqual([...new Set(candidates.map(({ candidateType }) => candidateType))], ['relay']);
  }
});
