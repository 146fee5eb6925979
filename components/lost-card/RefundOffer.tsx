import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Card } from '../../domain/schemas/cards';
import { OPEN_STATES } from '../../domain/topUpRules';
import { useResource } from '../../hooks/useResource';
import { getTopUpResource } from '../../stores/topUpsStore';
import { space } from '../../utils/theme';
import { CancelTopUp } from '../receipts/CancelTopUp';
import { ResourceView } from '../shell/ResourceView';
import { TopUpRow } from '../top-ups/TopUpRow';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';

/** Offers to cancel each top-up that this account has paid and that is not on the card yet. */
export function RefundOffer({ card }: { card: Card }): ReactElement | null {
  const { t } = useTranslation();
  const ownTopUpIds = card.pendingTopUps.flatMap(({ id }) => id ?? []);
  if (ownTopUpIds.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('cardDetail.lost.refundTitle')} />
      <Text variant="bodySmall" color="label">
        {t('cardDetail.lost.refundHint')}
      </Text>
      {ownTopUpIds.map((id) => (
        <RefundableTopUp key={id} topUpId={id} />
      ))}
    </>
  );
}

function RefundableTopUp({ topUpId }: { topUpId: string }): ReactElement {
  const resource = useResource(getTopUpResource(topUpId));

  return (
    <ResourceView resource={resource} skeleton={<SkeletonRows rowCount={1} />}>
      {(topUp) => (
        <Panel variant="list">
          <TopUpRow topUp={topUp} />
          {OPEN_STATES.includes(topUp.state) && !topUp.isInDoubt && !topUp.cancelRequestedAt && (
            <View style={styles.action}>
              <CancelTopUp topUp={topUp} />
            </View>
          )}
        </Panel>
      )}
    </ResourceView>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
