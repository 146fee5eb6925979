import type { Overview } from '../../domain/schemas/account';
import type { Card } from '../../domain/schemas/cards';
import type { TopUpDraft } from '../../utils/topUpDraft';

export interface StepProps {
  card: Card;
  overview: Overview;
  draft: TopUpDraft;
  onChange: (changes: Partial<TopUpDraft>) => void;
}
