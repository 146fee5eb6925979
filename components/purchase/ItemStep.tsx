import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { getRemainingCapacityCents } from '../../domain/topUpRules';
import { parseWalletTopUp } from '../../utils/amountInput';
import { formatMoneyShort } from '../../utils/money';
import { Banner } from '../ui/Banner';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { AmountPicker } from './AmountPicker';
import { PassPicker } from './PassPicker';
import type { StepProps } from './stepProps';
import { StepScreen } from './StepScreen';
import { TargetCard } from './TargetCard';

export function ItemStep(props: StepProps): ReactElement {
  const { card, overview, draft, onChange } = props;
  const { config } = overview;
  const { t } = useTranslation();
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const amountInputRef = useRef<TextInput>(null);
  const amount = parseWalletTopUp(draft.amountText, card, config);
  const isPass = draft.kind === 'pass';
  const isWalletFull = getRemainingCapacityCents(card, config) < config.minTopUpCents;

  function handleContinue(): void {
    if (isPass || amount.ok) return onChange({ step: 'channel' });
    setSubmittedText(draft.amountText);
    // Focusing scrolls the field into view.
    amountInputRef.current?.focus();
  }

  return (
    <StepScreen
      {...props}
      step="item"
      action={{
        label: t('common.continue'),
        disabled: isPass ? !draft.pass : isWalletFull,
        onPress: handleContinue,
      }}
    >
      <TargetCard card={card} />
      <SegmentedControl
        label={t('purchase.kind.label')}
        options={[
          { value: 'wallet', label: t('purchase.kind.wallet'), icon: 'wallet-outline' },
          {
            value: 'pass',
            label: t('purchase.kind.pass'),
            icon: card.isPersonalised ? 'calendar-outline' : 'lock-closed-outline',
            disabled: !card.isPersonalised,
          },
        ]}
        value={draft.kind}
        onChange={(kind) => onChange({ kind })}
      />
      {!card.isPersonalised && (
        <Text variant="caption" color="label" align="center">
          {t('errors.pass_requires_personalised_card')}
        </Text>
      )}
      {isPass && <PassPicker {...props} />}
      {!isPass && isWalletFull && (
        <Banner
          message={t('purchase.amount.full', { cap: formatMoneyShort(config.maxBalanceCents) })}
        />
      )}
      {!isPass && !isWalletFull && (
        <AmountPicker
          {...props}
          errorCode={amount.ok ? null : amount.code}
          isSubmitted={submittedText === draft.amountText}
          inputRef={amountInputRef}
          onSubmit={handleContinue}
        />
      )}
    </StepScreen>
  );
}
