import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NfcTapPanel } from '../../../components/nfc/NfcTapPanel';
import { ResultPanel } from '../../../components/purchase/ResultPanel';
import { TargetCard } from '../../../components/purchase/TargetCard';
import { ResourceView } from '../../../components/shell/ResourceView';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { useCard } from '../../../hooks/useCard';
import { refreshCardByNfc } from '../../../stores/nfcTaps';
import { goBackOrHome } from '../../../utils/goBackOrHome';

export default function ReadCardRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const cardResource = useCard(id);
  const [isRead, setIsRead] = useState(false);

  return (
    <Screen
      title={t('nfc.read.title')}
      onBack={goBackOrHome}
      footer={isRead && <Button label={t('common.done')} onPress={goBackOrHome} />}
    >
      <ResourceView resource={cardResource}>
        {(card) => (
          <>
            <TargetCard card={card} />
            {!card.isPhysical && <Banner kind="warning" message={t('errors.card_not_physical')} />}
            {card.isPhysical && !isRead && (
              <NfcTapPanel
                performTap={(options) => refreshCardByNfc(card.number, options)}
                onSuccess={() => setIsRead(true)}
              />
            )}
            {isRead && (
              <ResultPanel
                symbol={{ icon: 'checkmark', tone: 'success' }}
                title={t('nfc.read.done')}
                message={t('nfc.read.doneMessage')}
              />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
