import type { Notice } from '../../domain/schemas/notices';
import type { PushService } from '../../types/push';
import { createPhoneClient } from './phoneClient';

const RETRY_DELAY_MS = 3_000;

/** Receives the notices that the server pushes to the dev console's stand-in phone. */
export function createStandInPush(devConsoleUrl: string): PushService {
  const phone = createPhoneClient(devConsoleUrl);

  function onNotice(handler: (notice: Notice) => void): () => void {
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function pollPushes(): void {
      phone.takePushes(controller.signal).then(
        (notices) => {
          pollPushes();
          notices.forEach((notice) => handler(notice));
        },
        () => {
          if (!controller.signal.aborted) retryTimer = setTimeout(pollPushes, RETRY_DELAY_MS);
        },
      );
    }

    pollPushes();
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }

  return {
    requestPermission: async () => (await phone.getState()).pushPermission,
    getToken: async () => `dev-push-${await phone.getPhoneId()}`,
    onNotice,
  };
}
