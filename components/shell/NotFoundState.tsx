import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsSignedIn } from '../../stores/sessionStore';
import { EmptyState } from '../ui/EmptyState';

/** For an unknown route or id. Retrying cannot help, so it offers the home screen. */
export function NotFoundState({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const homePath = useIsSignedIn() ? '/' : '/welcome';

  return (
    <EmptyState
      icon="compass-outline"
      title={title}
      message={t('common.notFound.hint')}
      action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo(homePath) }}
    />
  );
}
