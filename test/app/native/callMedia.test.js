import { mediaDevices, permissions } from 'react-native-webrtc';

import { callMedia } from '../../../src/native/callMedia.js';
import { createStream } from '../standIns/calls.js';

jest.mock('react-native-webrtc', () => ({
  permissions: { request: jest.fn() },
  mediaDevices: { getUserMedia: jest.fn() },
}));

test.each([
  { allowed: [], video: true, status: 'microphone_denied' },
  { allowed: ['camera'], video: true, status: 'microphone_denied' },
  { allowed: ['microphone'], video: true, status: 'camera_denied' },
  { allowed: ['microphone'], video: false, status: 'ready' },
])('with $allowed allowed, video $video is $status', async ({ allowed, video, status }) => {
  mediaDevices.getUserMedia.mockClear();
  permissions.request.mockImplementation(async ({ name }) => allowed.includes(name));

  expect((await callMedia.openMedia({ video })).status).toBe(status);
  expect(mediaDevices.getUserMedia).toHaveBeenCalledTimes(status === 'ready' ? 1 : 0);
});

test('releasing a stream stops its tracks and frees the camera', () => {
  const stream = { ...createStream({ video: true }), release: jest.fn() };
  callMedia.releaseMedia(stream);

  expect(stream.getTracks().map(track => track.readyState)).toEqual(['ended', 'ended']);
  expect(stream.release).toHaveBeenCalled();
});
