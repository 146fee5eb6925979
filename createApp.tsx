import { ExpoRoot } from 'expo-router';
import type { ComponentProps, FunctionComponent } from 'react';

import { setDeviceServices } from './services/deviceServices';
import type { DeviceServices } from './types/device';

type RouterProps = ComponentProps<typeof ExpoRoot>;

/** Returns the root component of the app, which reaches the device only through `services`. */
export function createApp(
  services: DeviceServices,
  routerProps: RouterProps = { context: require.context('./app') },
): FunctionComponent {
  setDeviceServices(services);
  return function App() {
    return <ExpoRoot {...routerProps} />;
  };
}
