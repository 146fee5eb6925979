import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { groupCardDigits } from '../../domain/cardNumber';
import { spellDigits } from '../../utils/cardText';
import type { TextColor } from '../../utils/theme';
import { Text } from '../ui/Text';

/** A full card number, which is shown in groups and spoken digit by digit. */
export function CardNumber({ number, color }: { number: string; color?: TextColor }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text
      selectable
      role="group"
      aria-label={t('cards.spokenNumber', { digits: spellDigits(number) })}
      variant="heading"
      color={color}
      style={styles.number}
    >
      {groupCardDigits(number)}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: { letterSpacing: 2.5, fontVariant: ['tabular-nums'] },
});
