import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TopUp } from '../../domain/schemas/topUps';
import { space } from '../../utils/theme';
import { getTopUpStatus } from '../../utils/topUpStatus';
import { getTopUpCardName, getTopUpTitle } from '../../utils/topUpText';
import { STATUS_APPEARANCES } from '../top-ups/statusAppearances';
import { TopUpAmount } from '../top-ups/TopUpAmount';
import { TopUpStatePill } from '../top-ups/TopUpStatePill';
import { IconCircle } from '../ui/IconCircle';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

export function ReceiptSummary({ topUp }: { topUp: TopUp }): ReactElement {
  return (
    <Panel accessible>
      <View style={styles.row}>
        <IconCircle {...STATUS_APPEARANCES[getTopUpStatus(topUp)]} variant="solid" size={48} />
        <View style={styles.titles}>
          <Text variant="subheading">{getTopUpTitle(topUp)}</Text>
          <Text variant="bodySmall" color="secondary">
            {getTopUpCardName(topUp)}
          </Text>
        </View>
      </View>
      <View style={[styles.row, styles.amountRow]}>
        <TopUpAmount topUp={topUp} variant="amount" />
        <View style={styles.pill}>
          <TopUpStatePill topUp={topUp} />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.md },
  titles: { flex: 1 },
  amountRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  pill: { maxWidth: '100%' },
});
