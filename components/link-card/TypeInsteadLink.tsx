import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '../ui/TextLink';

export function TypeInsteadLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextLink
      label={t('linkCard.typeInstead')}
      icon="keypad-outline"
      onPress={() => router.replace('/link-card/number')}
    />
  );
}
