import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { usePushStore } from '../../stores/pushStore';
import { pushToast } from '../../stores/toastStore';
import { Banner } from '../ui/Banner';

export function PushPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const permission = usePushStore((state) => state.permission);
  const open = useAction(
    async () => {
      // A page cannot open the browser's settings, so the rider gets directions.
      if (Platform.OS === 'web') pushToast(t('notices.permission.browserHint'), 'info');
      else await openSettings();
    },
    { toastOnError: true },
  );
  if (permission !== 'denied') return null;

  return (
    <Banner
      kind="warning"
      icon="notifications-off-outline"
      title={t('notices.permission.title')}
      message={t('notices.permission.message')}
      action={{ label: t('notices.permission.action'), onPress: open.run }}
    />
  );
}
