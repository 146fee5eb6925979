import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Card } from '../../domain/schemas/cards';
import { CardHero } from '../cards/CardHero';
import { CardRow } from '../cards/CardRow';

/** At the default text size. In a shorter window the hero pushes the controls out of view. */
const MIN_HERO_WINDOW_HEIGHT = 720;

/** The card that a top-up or a tap is for: the hero where it fits, or else one row. */
export function TargetCard({ card }: { card: Card }): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height >= MIN_HERO_WINDOW_HEIGHT * fontScale;
  return isTallWindow ? <CardHero card={card} /> : <CardRow card={card} />;
}
