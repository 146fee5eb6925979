import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { createApp } from '../../../createApp';
import { createStandInNfc } from '../../../dev/phone/standInNfc';
import { setDeviceServices } from '../../../services/deviceServices';
import { connectivityStore } from '../../../services/http/connectivity';
import {
  CREDENTIALS_KEY,
  loadCredentials,
  toCredentials,
} from '../../../services/storage/credentials';
import { dismissToast } from '../../../stores/toastStore';
import type { DeviceServices } from '../../../types/device';
import { consoleUrl, signIn } from './backend';
import { createMemoryStorage } from '../../support/memoryStorage';

interface RenderOptions extends Partial<DeviceServices> {
  /** Starts signed in to this rider's account. */
  rider?: { email: string };
  path?: string;
}

function createServices(): DeviceServices {
  return { nfc: createStandInNfc(consoleUrl), storage: createMemoryStorage() };
}

/** Opens the app's real routes against the real server. Returns the services that it was handed. */
export async function renderApp({ rider, path = '/', ...serviceOverrides }: RenderOptions = {}) {
  const services = { ...createServices(), ...serviceOverrides };
  if (rider) {
    const credentials = toCredentials(await signIn(rider.email));
    await services.storage.secrets.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  }

  const App = createApp(services, { context: getMockContext('./app'), location: path });
  await renderAsync(<App />);
  return services;
}

/** Drops the app's in-memory state and leaves its storage as it is, as killing the process does. */
export async function closeApp() {
  await cleanupAsync();
  // Reading the credentials from an empty storage resets every store of the account.
  setDeviceServices(createServices());
  await loadCredentials();
  connectivityStore.setState(connectivityStore.getInitialState());
  dismissToast();
}
