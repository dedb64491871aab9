import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { QrScanner } from './QrScanner';

const mockAsk = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest
    .requireActual('expo-modules-core')
    .createPermissionHook({ getMethod: jest.fn(), requestMethod: () => mockAsk() }),
}));

test('a code in view is reported once, and a camera that fails is reported too', async () => {
  mockAsk.mockResolvedValue({ granted: true });
  const [onScan, onProblem] = [jest.fn(), jest.fn()];
  render(<QrScanner onScan={onScan} onProblem={onProblem} />);
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView' as never));

  for (const data of ['first', 'first', 'second']) fireEvent(camera, 'barcodeScanned', { data });
  fireEvent(camera, 'mountError');

  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
  expect(onProblem.mock.calls).toEqual([['unavailable']]);
});

test('a refusal is reported, and the camera is not started', async () => {
  mockAsk.mockReset().mockResolvedValue({ granted: false });
  const onProblem = jest.fn();
  render(<QrScanner onScan={jest.fn()} onProblem={onProblem} />);

  await waitFor(() => expect(onProblem).toHaveBeenCalledWith('denied'));
  expect(screen.UNSAFE_queryByType('CameraView' as never)).toBeNull();
  expect(mockAsk).toHaveBeenCalledTimes(1);
});
