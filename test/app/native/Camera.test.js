import { renderAsync } from '@testing-library/react-native';
import { useCameraPermission } from 'react-native-vision-camera';

import { Camera } from '../../../src/native/views/Camera.js';

jest.mock('react-native-vision-camera', () => ({
  useCameraPermission: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

test.each([
  ['asks once while the phone would still show its prompt', true, 1],
  ['does not ask after a lasting refusal', false, 0],
])(
  'a camera without permission %s, and reports the denial',
  async (_, canRequestPermission, asks) => {
    const [requestPermission, onStatus] = [jest.fn(async () => false), jest.fn()];
    useCameraPermission.mockReturnValue({
      hasPermission: false,
      canRequestPermission,
      requestPermission,
    });

    await renderAsync(<Camera onStatus={onStatus} />);
    expect(requestPermission).toHaveBeenCalledTimes(asks);
    expect(onStatus.mock.calls).toEqual([['denied']]);
  }
);
