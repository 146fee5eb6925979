import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseWalletTopUp } from '../../utils/amountInput';
import { CardHero } from '../cards/CardHero';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { AmountPicker } from './AmountPicker';
import { PassPicker } from './PassPicker';
import type { StepProps } from './stepProps';
import { StepScreen } from './StepScreen';

export function ItemStep(props: StepProps): ReactElement {
  const { card, overview, draft, onChange } = props;
  const { t } = useTranslation();
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const amount = parseWalletTopUp(draft.amountText, card, overview.config);
  const isPass = draft.kind === 'pass';

  function handleContinue(): void {
    if (isPass || amount.ok) onChange({ step: 'channel' });
    else setSubmittedText(draft.amountText);
  }

  return (
    <StepScreen
      {...props}
      step="item"
      action={{
        label: t('common.continue'),
        disabled: isPass && !draft.pass,
        onPress: handleContinue,
      }}
    >
      <CardHero card={card} />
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
      {isPass ? (
        <PassPicker {...props} />
      ) : (
        <AmountPicker
          {...props}
          errorCode={amount.ok ? null : amount.code}
          isSubmitted={submittedText === draft.amountText}
          onSubmit={handleContinue}
        />
      )}
    </StepScreen>
  );
}
