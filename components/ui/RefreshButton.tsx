import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { TextColor } from '../../utils/theme';
import { IconButton } from './IconButton';

interface RefreshButtonProps {
  refreshing: boolean;
  color: TextColor;
  onRefresh: () => void;
}

/** The substitute for pull to refresh in browsers, which lack the gesture. */
export function RefreshButton({
  refreshing,
  color,
  onRefresh,
}: RefreshButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (Platform.OS !== 'web') return null;
  return (
    <IconButton
      icon="refresh"
      color={color}
      label={t('common.refresh')}
      busy={refreshing}
      onPress={onRefresh}
    />
  );
}
