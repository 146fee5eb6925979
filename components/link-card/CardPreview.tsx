import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardFacts } from '../../domain/schemas/cards';
import { formatCalendarDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import { CardNumber } from '../cards/CardNumber';
import { CardStatusPill } from '../cards/CardStatusPill';
import { HeroPanel } from '../ui/HeroPanel';
import { Text } from '../ui/Text';

/** The facts by which a rider recognises a card that is not linked yet. */
export function CardPreview({ facts }: { facts: CardFacts }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroPanel inactive={facts.status !== 'active'} style={styles.card}>
      <View style={styles.top}>
        <HeroFact
          label={t('linkCard.preview.profile')}
          value={t(`cards.profile.${facts.profileCode}`)}
        />
        <CardStatusPill status={facts.status} />
      </View>
      <CardNumber number={facts.number} color="inverse" />
      <HeroFact label={t('linkCard.preview.expiry')} value={formatCalendarDate(facts.cardExpiry)} />
    </HeroPanel>
  );
}

function HeroFact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="inverse">
        {label}
      </Text>
      <Text variant="label" weight="semibold" color="inverse">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xl },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
});
