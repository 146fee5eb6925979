import type { PauseReason } from '../../domain/schemas/chargeRules';
import type { PassOffer } from '../topups/admission';

export type RuleDecision =
  | { action: 'wait' }
  | { action: 'pause'; reason: PauseReason }
  | { action: 'charge'; passOffer?: PassOffer };
