import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceStorage } from '../../types/device';
import { secretStorage } from './secretStorage';

export const deviceStorage: DeviceStorage = { secrets: secretStorage, cache: AsyncStorage };
