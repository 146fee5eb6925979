import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardBack } from '../../components/link-card/CardBack';
import { LinkMethodList } from '../../components/link-card/LinkMethodList';
import { LinkScreen } from '../../components/link-card/LinkScreen';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Text } from '../../components/ui/Text';
import { MAX_CARDS_PER_ACCOUNT } from '../../domain/limits';
import { useResourceData } from '../../hooks/useResource';
import { cardsResource } from '../../stores/cardsStore';
import { goBackOrHome } from '../../utils/goBackOrHome';

export default function LinkCardRoute(): ReactElement {
  const { t } = useTranslation();
  const cardCount = useResourceData(cardsResource)?.length ?? 0;

  if (cardCount >= MAX_CARDS_PER_ACCOUNT) {
    return (
      <Screen title={t('linkCard.title')} onBack={goBackOrHome}>
        <EmptyState
          icon="albums-outline"
          title={t('linkCard.limitTitle', { limit: MAX_CARDS_PER_ACCOUNT })}
          message={t('errors.card_limit_reached')}
          action={{ label: t('cards.title'), onPress: goBackOrHome }}
        />
      </Screen>
    );
  }

  return (
    <LinkScreen title={t('linkCard.title')}>
      {(config) => (
        <>
          <CardBack digitCount={config.cardNumberLength} />
          <SectionHeading title={t('linkCard.chooseMethod')} />
          <LinkMethodList config={config} />
          <Text variant="bodySmall" color="label" align="center">
            {t('linkCard.methodsHint')}
          </Text>
        </>
      )}
    </LinkScreen>
  );
}
