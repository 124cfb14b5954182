import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';

import { openAppSettings } from '@/lib/location/position';

import { CameraScanner } from './CameraScanner';

jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  useCameraPermissions: jest.fn(),
}));
jest.mock('@/lib/location/position', () => ({ openAppSettings: jest.fn() }));

const onCode = jest.fn();
const ask = jest.fn();
const camera = () => screen.getByLabelText(/Hold a barcode/);

function open(permission, paused = false) {
  useCameraPermissions.mockReturnValue([permission, ask]);
  render(<CameraScanner onCode={onCode} paused={paused} />);
}

function see(data, ...times) {
  for (const time of times) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(time);
    fireEvent(camera(), 'barcodeScanned', { data });
    clock.mockRestore();
  }
}

beforeEach(() => jest.clearAllMocks());

test('a code held in view counts once, and again after it has been away', () => {
  open({ granted: true });
  see('111', 0, 500, 1000, 1500, 2000);
  see('222', 2100);
  see('111', 2200, 5000);
  expect(onCode.mock.calls.flat()).toEqual(['111', '222', '111']);
});

test('a code that stayed in view behind a sheet does not open it again', () => {
  open({ granted: true }, true);
  see('111', 0, 1000, 2000);
  screen.rerender(<CameraScanner onCode={onCode} />);
  see('111', 2500);
  expect(onCode).not.toHaveBeenCalled();
});

test('without permission it says so, and asks again or leads to the settings', () => {
  open({ granted: false, canAskAgain: true });
  fireEvent.press(screen.getByRole('button', { name: 'Allow the camera' }));
  expect(ask).toHaveBeenCalled();
  open({ granted: false, canAskAgain: false });
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openAppSettings).toHaveBeenCalled();
});

test('a camera that cannot start points to typing', () => {
  open({ granted: true });
  fireEvent(camera(), 'mountError');
  expect(screen.getByText(/Type the code instead/)).toBeTruthy();
});
