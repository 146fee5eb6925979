import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Card } from '../../domain/schemas/cards';
import { isCardUsable } from '../../domain/topUpRules';
import { useRideContext } from '../../hooks/useRideContext';
import { getBalanceLevel, type BalanceLevel, type RideContext } from '../../utils/cardReadiness';
import { radii, space, textColors, type TextColor } from '../../utils/theme';
import { HeroPanel } from '../ui/HeroPanel';
import { Icon } from '../ui/Icon';
import { StatusPill } from '../ui/StatusPill';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useIsLargeText';
import { CardStatusPill } from './CardStatusPill';
import { getHeroTexts } from './heroTexts';

const COLOR_BY_BALANCE_LEVEL: Record<BalanceLevel, TextColor> = {
  sufficient: 'inverse',
  low: 'inverseWarning',
  insufficient: 'inverseDanger',
};

interface CardHeroProps {
  card: Card;
  showFullNumber?: boolean;
  onPress?: () => void;
}

/** A transit card drawn as a card. Screen readers get it as one element with a spoken summary. */
export function CardHero(props: CardHeroProps): ReactElement {
  return <MemoizedCardFace {...props} context={useRideContext()} />;
}

// Each reload of the overview gives a new context, nearly always with the same values.
const MemoizedCardFace = memo(CardFace, isEqual);

function CardFace({
  card,
  context,
  showFullNumber = false,
  onPress,
}: CardHeroProps & { context: RideContext | undefined }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const texts = getHeroTexts(t, card, { context, showFullNumber });
  const isUsable = isCardUsable(card);
  const balanceLevel = context && isUsable ? getBalanceLevel(card, context) : 'sufficient';

  const panel = (
    <HeroPanel inactive={!isUsable} style={[styles.panel, isLargeText && styles.tallPanel]}>
      <View style={[styles.top, isLargeText && styles.stacked]}>
        <View style={styles.shrink}>
          <Text variant="subheading" color="inverse">
            {texts.name}
          </Text>
          <View style={styles.inlineTexts}>
            <Text variant="bodySmall" color="inverse" style={styles.number}>
              {texts.number}
            </Text>
            <Text variant="bodySmall" color="inverse">
              {texts.profile}
            </Text>
          </View>
        </View>
        <View style={styles.pills}>
          <CardStatusPill status={card.status} />
          {card.lostAt !== null && <StatusPill label={t('cards.reportedLost')} tone="danger" />}
        </View>
      </View>
      <View style={styles.bottom}>
        <Text variant="caption" color="inverse">
          {t('cards.balance')}
        </Text>
        <View style={styles.inlineTexts}>
          <Text
            variant="display"
            color={COLOR_BY_BALANCE_LEVEL[balanceLevel]}
            maxFontSizeMultiplier={1.3}
          >
            {texts.balance}
          </Text>
          {texts.rides && (
            <Text variant="bodySmall" color="inverse" style={styles.shrink}>
              {texts.rides}
            </Text>
          )}
        </View>
        {texts.pass && (
          <View style={styles.pass}>
            <Icon name="calendar-outline" size={16} color={textColors.inverse} />
            <Text variant="labelSmall" color="inverse" style={styles.shrink}>
              {texts.pass}
            </Text>
          </View>
        )}
      </View>
    </HeroPanel>
  );

  return onPress ? (
    <Tappable aria-label={texts.spokenSummary} onPress={onPress} style={styles.target}>
      {panel}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={texts.spokenSummary}>
      {panel}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.lg },
  panel: { gap: space.lg, paddingVertical: space.lg },
  // The orange corner grows with the height of the card.
  tallPanel: { paddingBottom: space.huge },
  top: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  stacked: { flexDirection: 'column' },
  shrink: { flexShrink: 1 },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  number: { letterSpacing: 1, fontVariant: ['tabular-nums'] },
  pills: { gap: space.xs },
  // White text lacks contrast on the orange corner.
  bottom: { marginRight: '16%' },
  pass: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
});
