import { expect, jest, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';

import { groupCardDigits } from '../../domain/cardNumber';
import { devConsole, signIn } from './support/backend';
import { pressControl } from './support/pressControl';
import { closeApp, renderApp } from './support/renderApp';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

async function renderCameraScreen(method: 'qr' | 'photo', { granted = true } = {}) {
  const permission = { granted, canAskAgain: false };
  jest.mocked(useCameraPermissions).mockReturnValue([permission, jest.fn(), jest.fn()] as never);
  await renderApp({ rider: await signIn(), path: `/link-card/${method}` });
}

test('a scanned QR code opens the preview of its card', async () => {
  const { number } = await devConsole.issueCard({ model: 'qr' });
  await renderCameraScreen('qr');
  await screen.findByText('Point the camera at the QR code on your card.');

  await fireEventAsync(screen.UNSAFE_getByProps({ facing: 'back' }), 'barcodeScanned', {
    data: number,
  });

  expect(await screen.findByText(groupCardDigits(number))).toBeTruthy();
});

test('a camera that may not be requested again links to the settings and offers manual entry', async () => {
  await renderCameraScreen('photo', { granted: false });

  await pressControl('button', 'Open settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Card number')).toBeTruthy();
});

test('a tapped card opens its preview', async () => {
  const { number } = await devConsole.issueCard();
  await devConsole.updatePhone('default', { cardNumber: number });
  await renderApp({ rider: await signIn(), path: '/link-card/nfc' });

  expect(await screen.findByText(groupCardDigits(number))).toBeTruthy();
  await closeApp();
  await devConsole.updatePhone('default', { cardNumber: null });
});
