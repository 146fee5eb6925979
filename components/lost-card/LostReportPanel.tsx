import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Card } from '../../domain/schemas/cards';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { reportCardFound, reportCardLost } from '../../stores/cardDetailStore';
import { pushToast } from '../../stores/toastStore';
import { space } from '../../utils/theme';
import { ActionDialog } from '../shell/ActionDialog';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconCircle } from '../ui/IconCircle';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

export function LostReportPanel({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirmingFound, setIsConfirmingFound] = useState(false);
  const isLost = card.lostAt !== null;
  const report = useAction(async () => {
    await reportCardLost(card.id);
    pushToast(t('cardDetail.lost.reported'));
  });

  return (
    <Panel>
      <View style={styles.heading}>
        <IconCircle
          icon={isLost ? 'shield-checkmark-outline' : 'help-buoy-outline'}
          tone={isLost ? 'success' : 'warning'}
        />
        <Text variant="subheading" style={styles.title}>
          {t(isLost ? 'cardDetail.lost.reportedTitle' : 'cardDetail.lost.reportTitle')}
        </Text>
      </View>
      <Text variant="bodySmall" color="secondary">
        {t(isLost ? 'cardDetail.lost.chargesStopped' : 'cardDetail.lost.reportHint')}
      </Text>
      {report.errorMessage && <Banner kind="error" message={report.errorMessage} />}
      {card.canReportLost ? (
        <Button
          variant={isLost ? 'outline' : 'danger'}
          label={t(isLost ? 'cardDetail.lost.found.action' : 'cardDetail.lost.report')}
          busy={report.isBusy}
          disabled={isOffline}
          onPress={isLost ? () => setIsConfirmingFound(true) : report.run}
        />
      ) : (
        <Banner message={t('cardDetail.lost.notAllowed')} />
      )}
      {isConfirmingFound && (
        <ActionDialog
          icon="happy-outline"
          title={t('cardDetail.lost.found.title')}
          message={t('cardDetail.lost.found.message')}
          confirmLabel={t('cardDetail.lost.found.confirm')}
          successMessage={t('cardDetail.lost.found.done')}
          perform={() => reportCardFound(card.id)}
          onClose={() => setIsConfirmingFound(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
