import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Card } from '../../domain/schemas/cards';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNfcAvailability } from '../../hooks/useNfcAvailability';
import { requestCardAccess } from '../../stores/cardSharingStore';
import { pushToast } from '../../stores/toastStore';
import { space } from '../../utils/theme';
import { Button } from '../ui/Button';
import { IconCircle } from '../ui/IconCircle';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

/** Tells an unapproved account why the card's history is private, and how to get access. */
export function AccessRequest({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isNfcOffered = useNfcAvailability().isOffered;
  const state = card.role === 'requested' ? 'waiting' : 'private';
  const request = useAction(
    async () => {
      await requestCardAccess(card.id);
      pushToast(t('cardDetail.access.sent'));
    },
    { toastOnError: true },
  );

  return (
    <Panel>
      <View style={styles.explanation}>
        <IconCircle icon={state === 'waiting' ? 'time-outline' : 'lock-closed-outline'} size={56} />
        <Text variant="subheading" align="center">
          {t(`cardDetail.access.${state}.title`)}
        </Text>
        <Text variant="bodySmall" color="secondary" align="center">
          {t(`cardDetail.access.${state}.hint`)}
        </Text>
      </View>
      {state === 'private' && (
        <Button
          label={t('cardDetail.access.ask')}
          busy={request.isBusy}
          disabled={isOffline}
          onPress={request.run}
        />
      )}
      {isNfcOffered && card.isPhysical && (
        <Button
          variant="outline"
          label={t('cardDetail.access.verifyByNfc')}
          disabled={isOffline}
          onPress={() => router.navigate(`/cards/${card.id}/read`)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
});
