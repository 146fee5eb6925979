import { spawn, type ChildProcess } from 'node:child_process';
import { getPublicHostname, LOOPBACK_HOST } from './stand-in/httpServer';
import type { Backend } from './startBackend';

/** Starts Expo's dev server in this workspace, whose entry hands the app its stand-ins. */
export function startExpo(backend: Backend, host: string, port: number): ChildProcess {
  const hostType = host === LOOPBACK_HOST ? 'localhost' : 'lan';
  const options = ['--web', '--port', String(port), '--host', hostType];
  // Node runs the CLI directly, because npx would not pass a signal on to it.
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...options], {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: backend.apiUrl,
      EXPO_PUBLIC_DEV_CONSOLE_URL: backend.consoleUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: getPublicHostname(host),
      // The root tsconfig.json covers this workspace, so Expo must not generate another.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Expo otherwise calls its servers, advertises itself on the network and downloads a debugger.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_BONJOUR: '0',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
