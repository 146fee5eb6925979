import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from './createApp';
import { createDeviceNfc } from './services/nfc/deviceNfc';
import { deviceStorage } from './services/storage/deviceStorage';

registerRootComponent(createApp({ nfc: createDeviceNfc(), storage: deviceStorage }));
