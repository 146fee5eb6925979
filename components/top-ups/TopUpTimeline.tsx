import { isToday } from 'date-fns/isToday';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TopUp } from '../../domain/schemas/topUps';
import { formatDate, formatRelativeDateTime, formatTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { colors, space, tones } from '../../utils/theme';
import { wasCharged } from '../../utils/topUpStatus';
import { buildTopUpTimeline, type TimelineStep } from '../../utils/topUpTimeline';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { TimelineMarker } from './TimelineMarker';

export function TopUpTimeline({ topUp }: { topUp: TopUp }): ReactElement {
  const { t } = useTranslation();
  const steps = buildTopUpTimeline(topUp);
  return (
    <Panel role="list" aria-label={t('topUps.timeline.title')} style={styles.panel}>
      {steps.map((step, index) => {
        const hasNextStep = index < steps.length - 1;
        const title = getStepTitle(t, step, topUp);
        const details = listStepDetails(t, step, topUp);
        const progressLabel = t(`topUps.timeline.progress.${step.progress}`);
        return (
          <View
            key={step.name}
            accessible
            role="listitem"
            aria-label={[progressLabel, title, ...details].join(', ')}
            style={styles.step}
          >
            <View style={styles.track}>
              <TimelineMarker progress={step.progress} />
              {hasNextStep && (
                <View style={[styles.line, step.progress === 'done' && styles.doneLine]} />
              )}
            </View>
            <View style={[styles.texts, hasNextStep && styles.spaced]}>
              <Text variant="labelSmall" color={step.progress === 'upcoming' ? 'muted' : 'default'}>
                {title}
              </Text>
              {details.map((detail) => (
                <Text key={detail} variant="caption" color="secondary">
                  {detail}
                </Text>
              ))}
            </View>
          </View>
        );
      })}
    </Panel>
  );
}

function getStepTitle(
  t: TFunction,
  { name }: TimelineStep,
  { readyAt, amountCents }: TopUp,
): string {
  if (name !== 'awaitingBus' || !readyAt) {
    return t(`topUps.timeline.step.${name}`, { amount: formatMoney(amountCents) });
  }
  const time = formatTime(readyAt);
  return isToday(readyAt)
    ? t('topUps.timeline.readyFrom', { time })
    : t('topUps.timeline.readyFromDate', { time, date: formatDate(readyAt) });
}

function listStepDetails(t: TFunction, step: TimelineStep, topUp: TopUp): string[] {
  if (step.progress === 'upcoming') return [];
  if (step.progress === 'current') return [t(`topUps.timeline.hint.${step.name}`)];

  const details = [formatRelativeDateTime(step.at)];
  if (step.name === 'refunded') details.push(t('topUps.timeline.refundDelay'));
  if (step.progress === 'stopped') {
    if (topUp.failureReason) details.push(t(`topUps.failure.${topUp.failureReason}`));
    if (!wasCharged(topUp)) details.push(t('topUps.timeline.notCharged'));
  }
  return details;
}

const styles = StyleSheet.create({
  panel: { gap: 0 },
  step: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  doneLine: { backgroundColor: tones.success.solid },
  texts: { flex: 1, paddingTop: 1 },
  spaced: { paddingBottom: space.lg },
});
