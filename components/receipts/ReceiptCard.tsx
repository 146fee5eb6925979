import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TopUp } from '../../domain/schemas/topUps';
import { formatRelativeDateTime } from '../../utils/dates';
import { radii, space } from '../../utils/theme';
import { getTopUpStatus } from '../../utils/topUpStatus';
import { describeTopUp, getTopUpCardName, getTopUpTitle } from '../../utils/topUpText';
import { STATUS_APPEARANCES } from '../top-ups/statusAppearances';
import { TopUpAmount } from '../top-ups/TopUpAmount';
import { TopUpStatePill } from '../top-ups/TopUpStatePill';
import { Divider } from '../ui/Divider';
import { IconCircle } from '../ui/IconCircle';
import { Panel } from '../ui/Panel';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useIsLargeText';

export const ReceiptCard = memo(function ReceiptCard({ topUp }: { topUp: TopUp }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Tappable
      aria-label={describeTopUp(topUp)}
      onPress={() => router.navigate(`/top-ups/${topUp.id}`)}
      style={styles.card}
    >
      <Panel style={styles.panel}>
        <View style={!isLargeText && styles.head}>
          {!isLargeText && (
            <IconCircle {...STATUS_APPEARANCES[getTopUpStatus(topUp)]} variant="solid" />
          )}
          <View style={!isLargeText && styles.titles}>
            <Text variant="label" weight="semibold">
              {getTopUpTitle(topUp)}
            </Text>
            <Text variant="caption" color="secondary">
              {getTopUpCardName(topUp)}
            </Text>
          </View>
          <TopUpAmount topUp={topUp} variant="subheading" />
        </View>
        <Divider />
        <View style={styles.foot}>
          <Text variant="caption" color="secondary">
            {formatRelativeDateTime(topUp.createdAt)} · {t(`topUps.channel.${topUp.channel}`)}
          </Text>
          <TopUpStatePill topUp={topUp} />
        </View>
      </Panel>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.md, borderRadius: radii.lg },
  panel: { paddingBottom: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
