import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentProps, FunctionComponent } from 'react';

// These must be evaluated before the first render. Metro defers every import that binds a name.
import './locales/i18n';
import './services/announcer';
import { setDeviceServices } from './services/deviceServices';
import type { DeviceServices } from './types/device';

void SplashScreen.preventAutoHideAsync();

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
