import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { Action } from '../ui/action';

export function useLinkCardAction(): Required<Action> {
  const { t } = useTranslation();
  return {
    label: t('cards.link'),
    icon: 'add',
    disabled: useIsOffline(),
    onPress: () => router.navigate('/link-card'),
  };
}
