import type { Language } from '../../domain/limits';
import type { NotificationSettings, User } from '../../domain/schemas/account';
import { apiClient } from '../http/apiClient';

export async function patchLanguage(language: Language): Promise<User> {
  return (await apiClient.patch<User>('/me', { language })).data;
}

export async function putNotificationSettings(settings: NotificationSettings): Promise<User> {
  return (await apiClient.put<User>('/me/notification-settings', settings)).data;
}

export async function putPushToken(pushToken: string): Promise<User> {
  return (await apiClient.put<User>('/me/push-token', { pushToken })).data;
}

export async function deleteUser(): Promise<void> {
  await apiClient.delete('/me');
}
