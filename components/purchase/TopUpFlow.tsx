import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { checkCardActive } from '../../domain/topUpRules';
import { useSavedPurchase } from '../../hooks/useSavedPurchase';
import { useSubmitPurchase } from '../../hooks/useSubmitPurchase';
import { dismissRefusal } from '../../stores/purchaseStore';
import { parseWalletTopUp } from '../../utils/amountInput';
import { goBackOrHome } from '../../utils/goBackOrHome';
import { formatMoney } from '../../utils/money';
import { createTopUpDraft, type DraftSource, type TopUpDraft } from '../../utils/topUpDraft';
import { CardHero } from '../cards/CardHero';
import { OperatorHelpLink } from '../cards/OperatorHelpLink';
import { OfflineBanner } from '../shell/OfflineBanner';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { ChannelStep } from './ChannelStep';
import { ItemStep } from './ItemStep';
import { PassReview } from './PassReview';
import { ResultPanel } from './ResultPanel';
import type { StepProps } from './stepProps';
import { UnfinishedTopUps } from './UnfinishedTopUps';
import { WalletReview } from './WalletReview';

interface TopUpFlowProps extends Pick<StepProps, 'card' | 'overview'> {
  source: DraftSource;
}

/** Holds the draft, and shows its current step or whatever has to be dealt with first. */
export function TopUpFlow({ card, overview, source }: TopUpFlowProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => createTopUpDraft(card, overview.config, source));
  const [isUnfinishedSkipped, setIsUnfinishedSkipped] = useState(false);
  const savedRequest = useSavedPurchase('replace');
  const submitOrder = useSubmitPurchase();

  function updateDraft(changes: Partial<TopUpDraft>): void {
    dismissRefusal();
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function renderInterruption(): ReactElement | null {
    if (savedRequest) {
      const amount = formatMoney(savedRequest.amountCents);
      return (
        <ResultPanel
          title={t('purchase.confirming.title')}
          message={t('purchase.confirming.message', { amount })}
        />
      );
    }
    const statusError = checkCardActive(card.status);
    if (statusError) {
      return (
        <>
          <CardHero card={card} />
          <Banner kind="error" message={t(`errors.${statusError}`)} />
          <OperatorHelpLink />
        </>
      );
    }
    if (overview.unfinishedTopUps.length === 0 || isUnfinishedSkipped) return null;
    return (
      <UnfinishedTopUps
        topUps={overview.unfinishedTopUps}
        onSkip={() => setIsUnfinishedSkipped(true)}
      />
    );
  }

  const interruption = renderInterruption();
  if (interruption) {
    return (
      <Screen title={t('purchase.title')} onBack={goBackOrHome}>
        <OfflineBanner />
        {interruption}
      </Screen>
    );
  }

  const stepProps = { card, overview, draft, onChange: updateDraft };
  const amount = parseWalletTopUp(draft.amountText, card, overview.config);
  if (draft.step === 'channel') return <ChannelStep {...stepProps} />;
  if (draft.step === 'review' && draft.kind === 'pass' && draft.pass) {
    return <PassReview {...stepProps} pass={draft.pass} onSubmit={submitOrder} />;
  }
  if (draft.step === 'review' && draft.kind === 'wallet' && amount.ok) {
    return <WalletReview {...stepProps} amountCents={amount.value} onSubmit={submitOrder} />;
  }
  // Also reached from the review, when a newer balance leaves no room for the amount.
  return (
    <ItemStep {...stepProps} onChange={(changes) => updateDraft({ step: 'item', ...changes })} />
  );
}
