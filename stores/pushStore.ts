import { create } from 'zustand';

import type { Notice } from '../domain/schemas/notices';
import { putPushToken } from '../services/api/account';
import type { PushPermission, PushService } from '../types/push';
import { onSignOut } from './accountScope';
import { getCardLinksResource } from './cardSharingStore';
import { cardsResource } from './cardsStore';
import { invalidateNotices } from './noticesStore';
import { overviewResource } from './overviewStore';
import { pushToast } from './toastStore';
import { getTopUpResource } from './topUpsStore';
import { updateStoredUser } from './userStore';

/** `permission` stays null when the entry point handed in no push service. */
export const usePushStore = create<{ permission: PushPermission | null }>(() => ({
  permission: null,
}));

onSignOut(() => usePushStore.setState({ permission: null }));

/** Records the permission, and sends the device's token if the account has a different one. */
export async function registerPushToken(push: PushService): Promise<void> {
  const permission = await push.requestPermission();
  usePushStore.setState({ permission });
  if (permission === 'denied') return;

  const token = await push.getToken();
  if (token === overviewResource.getData()?.user.pushToken) return;
  const { pushToken } = await putPushToken(token);
  updateStoredUser({ pushToken });
}

export function receiveNotice(notice: Notice): void {
  // A push for the device's previous account can still be in transit.
  if (notice.userId !== overviewResource.getData()?.user.id) return;
  invalidateNotices();
  cardsResource.invalidate();
  if (notice.cardId) getCardLinksResource(notice.cardId).invalidate();
  // Loading a top-up also updates every list that shows it.
  if (notice.topUpId) void getTopUpResource(notice.topUpId).load();
  pushToast(notice.title, 'info');
}
