import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getDeviceServices } from '../services/deviceServices';
import { overviewResource } from '../stores/overviewStore';
import { receiveNotice, registerPushToken } from '../stores/pushStore';
import { onForeground } from '../utils/onForeground';
import { useIsOffline } from './useIsOffline';

/** Registers this device for the signed-in account's notices. Does nothing without a push service. */
export function usePushRegistration(): void {
  const { push } = getDeviceServices();
  const userId = useStore(overviewResource.store, ({ data }) => data?.user.id);
  const isOffline = useIsOffline();

  useEffect(() => (userId ? push?.onNotice(receiveNotice) : undefined), [push, userId]);

  useEffect(() => {
    if (!push || !userId || isOffline) return;
    // After a failure, notices still arrive by inbox and e-mail, and the next foreground retries.
    const registerToken = (): void => void registerPushToken(push).catch(() => undefined);
    registerToken();

    // The rider may have changed the permission in the system settings.
    return onForeground(registerToken);
  }, [push, userId, isOffline]);
}
