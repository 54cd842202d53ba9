import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { startProcessor } from '../../../dev/processor/startProcessor.js';
import { standInSettings } from '../../../dev/server/standInSettings.js';
import { after, HOUR } from '../../../rules/time.js';
import { createRazorpay } from '../../../server/services/razorpay.js';
import { createTestClock } from '../../standIns/clock.js';

test('the stand-in processor can refund a payment from before its restart', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'kushal-processor-'));
  t.after(() => rm(folder, { recursive: true }));
  const clock = createTestClock();
  const settings = standInSettings({
    DATABASE_URL: 'postgres://127.0.0.1/unused',
    PUBLIC_URL: 'http://127.0.0.1',
    FILES_DIR: folder,
  });
  const start = async () => {
    const processor = await startProcessor(settings, {
      clock,
      ledgerFile: join(folder, 'ledger.json'),
    });
    t.after(processor.stop);
    return {
      processor,
      payments: createRazorpay({ ...settings, razorpayApiUrl: processor.apiUrl }),
    };
  };

  const first = await start();
  const link = await first.payments.createLink({
    reference: 'a',
    amountPaise: 15500,
    expiresAt: after(clock.now(), HOUR),
  });
  first.processor.capture(link.url);
  await first.processor.stop();

  const { payments } = await start();
  const { capture } = await payments.fetchLink(link.id);
  const refund = await payments.refund({
    paymentId: capture.id,
    amountPaise: 15500,
    key: 'after-the-restart',
  });
  assert.equal(refund.status, 'processed');
});
