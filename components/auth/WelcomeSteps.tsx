import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '../../utils/theme';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';

const STEPS = [
  { key: 'check', icon: 'wallet-outline', tone: 'primary' },
  { key: 'topUp', icon: 'add', tone: 'primary' },
  { key: 'ride', icon: 'bus-outline', tone: 'accent' },
] as const;
const CIRCLE_SIZE = 48;
const LINE_WIDTH = 4;

/** What the app does, drawn as three stops on a bus line. */
export function WelcomeSteps(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.steps}>
      <View style={styles.line} />
      {STEPS.map(({ key, icon, tone }) => (
        <View key={key} style={styles.step}>
          <IconCircle icon={icon} tone={tone} variant="solid" size={CIRCLE_SIZE} />
          <Text variant="labelSmall" color="label" align="center" maxFontSizeMultiplier={1.4}>
            {t(`auth.welcome.steps.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignSelf: 'stretch', marginTop: space.huge },
  step: { flex: 1, alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  line: {
    position: 'absolute',
    top: (CIRCLE_SIZE - LINE_WIDTH) / 2,
    left: '17%',
    right: '17%',
    height: LINE_WIDTH,
    backgroundColor: colors.brandBlue,
  },
});
