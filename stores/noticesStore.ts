import type { Notice } from '../domain/schemas/notices';
import { putNotificationSettings } from '../services/api/account';
import { fetchNotices, patchNoticeRead, postAllNoticesRead } from '../services/api/notices';
import { overviewResource } from './overviewStore';
import { createPagedResource } from './resource/createPagedResource';
import { updateStoredUser } from './userStore';

export const noticeResources = {
  all: createPagedResource({ fetchPage: fetchNotices }),
  unread: createPagedResource({ fetchPage: (query) => fetchNotices({ ...query, unread: true }) }),
};

export type NoticeFilter = keyof typeof noticeResources;
export type NotificationSetting = 'notifyAutoRecharge' | 'notifyService';

/** Marks both lists and the unread count as stale. */
export function invalidateNotices(): void {
  Object.values(noticeResources).forEach((resource) => resource.invalidate());
  overviewResource.invalidate();
}

/** Discards every loaded page. A reload alone would replace only the first one. */
export function resetNotices(): void {
  Object.values(noticeResources).forEach(({ store }) => store.setState({ data: undefined }));
  invalidateNotices();
}

export async function markNoticeRead(notice: Notice): Promise<void> {
  if (notice.read) return;
  await patchNoticeRead(notice.id);
  markStoredNoticesRead(({ id }) => id === notice.id);
  overviewResource.invalidate();
}

export async function markAllNoticesRead(): Promise<void> {
  await postAllNoticesRead();
  markStoredNoticesRead((notice) => !notice.read);
  invalidateNotices();
}

export async function saveNotificationSetting(
  setting: NotificationSetting,
  isEnabled: boolean,
): Promise<void> {
  const user = await putNotificationSettings({ [setting]: isEnabled });
  updateStoredUser({ [setting]: user[setting] });
}

function markStoredNoticesRead(matches: (notice: Notice) => boolean): void {
  for (const resource of Object.values(noticeResources)) {
    resource.updateData((list) => ({
      ...list,
      items: list.items.map((notice) => (matches(notice) ? { ...notice, read: true } : notice)),
    }));
  }
}
