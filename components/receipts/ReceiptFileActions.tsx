import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { TopUp } from '../../domain/schemas/topUps';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { shareReceipt, viewReceipt } from '../../stores/documentsStore';
import { space } from '../../utils/theme';
import { Button } from '../ui/Button';

export function ReceiptFileActions({ topUp }: { topUp: TopUp }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const view = useAction(() => viewReceipt(topUp), { toastOnError: true });
  const share = useAction(() => shareReceipt(topUp), { toastOnError: true });
  return (
    <View style={styles.row}>
      <Button
        label={t('receipts.view')}
        icon="document-text-outline"
        variant="outline"
        busy={view.isBusy}
        disabled={isOffline}
        onPress={view.run}
        style={styles.button}
      />
      <Button
        label={t(Platform.OS === 'web' ? 'receipts.download' : 'receipts.share')}
        icon="share-outline"
        busy={share.isBusy}
        disabled={isOffline}
        onPress={share.run}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
