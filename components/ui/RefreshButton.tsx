import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconButton } from './IconButton';

interface RefreshButtonProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** The title bar's substitute for pull to refresh in browsers, which lack the gesture. */
export function RefreshButton({ refreshing, onRefresh }: RefreshButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (Platform.OS !== 'web') return null;
  return (
    <IconButton
      icon="refresh"
      color="inverse"
      label={t('ui.refresh')}
      busy={refreshing}
      onPress={onRefresh}
    />
  );
}
