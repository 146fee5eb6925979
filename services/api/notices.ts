import type { Notice } from '../../domain/schemas/notices';
import { apiClient } from '../http/apiClient';

type NoticeQuery = { limit: number; before?: string; unread?: true };

export async function fetchNotices(params: NoticeQuery): Promise<Notice[]> {
  return (await apiClient.get<Notice[]>('/notices', { params })).data;
}

export async function patchNoticeRead(noticeId: string): Promise<void> {
  await apiClient.patch(`/notices/${noticeId}`, { read: true });
}

export async function postAllNoticesRead(): Promise<void> {
  await apiClient.post('/notices/read-all', {});
}
