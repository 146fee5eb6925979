import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '../../createApp';
import { deviceStorage } from '../../services/storage/deviceStorage';
import { createStandInNfc } from './standInNfc';
import { createStandInPush } from './standInPush';

const devConsoleUrl = process.env.EXPO_PUBLIC_DEV_CONSOLE_URL;
if (!devConsoleUrl) throw new Error('EXPO_PUBLIC_DEV_CONSOLE_URL is not set. Run `npm run dev`.');

registerRootComponent(
  createApp({
    nfc: createStandInNfc(devConsoleUrl),
    push: createStandInPush(devConsoleUrl),
    storage: deviceStorage,
  }),
);
