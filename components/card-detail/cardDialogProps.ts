import type { Card } from '../../domain/schemas/cards';

/** The dialogs of Card Detail are mounted only while open, so each starts from the current card. */
export interface CardDialogProps {
  card: Card;
  onClose: () => void;
}
