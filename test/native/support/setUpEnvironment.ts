import { PhoneXMLHttpRequest } from './network';

const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;
const { apiUrl, consoleUrl } = JSON.parse(process.env.TEST_BACKEND_URLS!)[workerIndex];

process.env.EXPO_PUBLIC_API_URL = apiUrl;
process.env.EXPO_PUBLIC_DEV_CONSOLE_URL = consoleUrl;
// Keeps Node's fetch: Expo's needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

Object.assign(globalThis, { XMLHttpRequest: PhoneXMLHttpRequest });
