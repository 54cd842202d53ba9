import axios from 'axios';

import { HOUR } from '../../rules/time';
import { queueUpload } from '../../src/actions/queueUpload';
import { signedIn } from '../../src/api/events';
import { buildStore } from '../../src/buildStore';
import { selectUploads } from '../../src/selectors/records';
import { createTestServices } from './standIns';

jest.mock('axios', () => jest.fn());
jest.useFakeTimers();

/** What is still queued an hour after an upload that the server refuses once. */
const queueAfter = async (status, code) => {
  const record = { id: 'record', mime: 'application/pdf', revision: 1 };
  const answers = [
    { status, data: { code } },
    { status: 201, data: record },
  ];
  axios.mockImplementation(async ({ url }) => ({
    ...(url === '/records' ? answers.shift() : { status: 404 }),
    headers: { 'x-server-time': Date.now() },
  }));

  const services = createTestServices();
  const [{ dispatch, getState }] = await Promise.all([
    buildStore(services, { language: 'en', changeLanguage: () => {} }),
    jest.advanceTimersByTimeAsync(100),
  ]);
  dispatch(signedIn({ token: 'token', user: { id: 'meera', role: 'patient', language: 'en' } }));
  const file = { ...services.files.addPicked('ECG.pdf', '%PDF-'), id: 'key', mime: record.mime };
  dispatch(queueUpload(file, { title: 'ECG' }));
  await jest.advanceTimersByTimeAsync(HOUR);
  return {
    tries: 2 - answers.length,
    problems: selectUploads(getState()).map(({ problem }) => problem.code),
  };
};

test.each([
  [503, 'files_unavailable'],
  [400, 'upload_broken'],
])('an upload that fails with %i %s is sent again by itself', async (status, code) => {
  expect(await queueAfter(status, code)).toEqual({ tries: 2, problems: [] });
});

test('a refused upload waits with its reason', async () => {
  expect(await queueAfter(409, 'records_full')).toEqual({ tries: 1, problems: ['records_full'] });
});
