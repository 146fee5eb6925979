import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupCardDigits } from '../../domain/cardNumber';
import { colors, radii, space, textColors } from '../../utils/theme';
import { HeroPanel } from '../ui/HeroPanel';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A decorative drawing of the back of a card, which shows where its number and QR code are. */
export function CardBack({ digitCount }: { digitCount: number }): ReactElement {
  return (
    <HeroPanel aria-hidden style={styles.card}>
      <View style={styles.top}>
        <View style={styles.smallPrint}>
          <Icon name="radio-outline" size={24} color={textColors.inverse} />
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </View>
        <Icon name="qr-code-outline" size={44} color={textColors.inverse} />
      </View>
      <View style={styles.number}>
        <Text
          variant="subheading"
          color="primary"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.digits}
        >
          {groupCardDigits('•'.repeat(digitCount))}
        </Text>
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: 232,
    height: 146,
    marginVertical: space.sm,
    padding: space.lg,
  },
  top: { flexDirection: 'row', gap: space.xxl },
  smallPrint: { flex: 1, gap: 6 },
  line: { height: 6, borderRadius: radii.full, backgroundColor: colors.translucentWhite },
  shortLine: { width: '60%' },
  number: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  digits: { letterSpacing: 1 },
});
