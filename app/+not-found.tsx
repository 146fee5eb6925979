import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useIsSignedIn } from '../stores/sessionStore';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  const homePath = useIsSignedIn() ? '/' : '/welcome';

  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.hint')}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo(homePath) }}
      />
    </Screen>
  );
}
