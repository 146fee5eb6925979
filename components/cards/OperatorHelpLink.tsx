import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '../ui/TextLink';

/** The next step for a blocked or expired card, which only the operator can replace. */
export function OperatorHelpLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextLink
      label={t('cards.attention.action.getHelp')}
      icon="call-outline"
      onPress={() => router.navigate('/settings/help')}
    />
  );
}
