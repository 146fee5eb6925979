import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, space } from '../../utils/theme';
import { TOP_UP_STEPS, type TopUpStep } from '../../utils/topUpDraft';
import { Text } from '../ui/Text';

export function StepIndicator({ currentStep }: { currentStep: TopUpStep }): ReactElement {
  const { t } = useTranslation();
  const currentIndex = TOP_UP_STEPS.indexOf(currentStep);
  const label = t('purchase.stepPosition', {
    position: currentIndex + 1,
    count: TOP_UP_STEPS.length,
    name: t(`purchase.step.${currentStep}`),
  });
  useAnnouncement(label);

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {TOP_UP_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Text
            variant="caption"
            color="inverse"
            weight={index === currentIndex ? 'bold' : 'regular'}
            maxFontSizeMultiplier={1.4}
          >
            {`${index + 1}. ${t(`purchase.step.${step}`)}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    backgroundColor: colors.primary,
  },
  step: { flex: 1, gap: space.xs },
  bar: { height: space.xs, borderRadius: radii.full, backgroundColor: colors.translucentWhite },
  reachedBar: { backgroundColor: colors.surface },
});
