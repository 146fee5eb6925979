import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TopUp } from '../../domain/schemas/topUps';
import { OPEN_STATES } from '../../domain/topUpRules';
import { formatMoney, formatSignedMoney } from '../../utils/money';
import type { TextVariant } from '../../utils/theme';
import { Text } from '../ui/Text';

interface TopUpAmountProps {
  topUp: TopUp;
  variant: TextVariant;
}

/** Green and signed once it is in the wallet; struck through when it will never reach the card. */
export function TopUpAmount({ topUp, variant }: TopUpAmountProps): ReactElement {
  const { state, kind, amountCents } = topUp;
  if (state === 'applied' && kind === 'wallet') {
    return (
      <Text variant={variant} color="success">
        {formatSignedMoney(amountCents)}
      </Text>
    );
  }
  const isVoid = state !== 'applied' && !OPEN_STATES.includes(state);
  return (
    <Text variant={variant} color={isVoid ? 'muted' : 'default'} style={isVoid && styles.void}>
      {formatMoney(amountCents)}
    </Text>
  );
}

const styles = StyleSheet.create({
  void: { textDecorationLine: 'line-through' },
});
