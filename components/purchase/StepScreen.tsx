import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { goBackOrHome } from '../../utils/goBackOrHome';
import { TOP_UP_STEPS, type TopUpStep } from '../../utils/topUpDraft';
import { OfflineBanner } from '../shell/OfflineBanner';
import type { Action } from '../ui/action';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { RefusalBanner } from './RefusalBanner';
import { StepIndicator } from './StepIndicator';
import type { StepProps } from './stepProps';

interface StepScreenProps extends Pick<StepProps, 'card' | 'onChange'> {
  step: TopUpStep;
  action: Action;
  /** Shown above the button, where it stays visible however far the content is scrolled. */
  actionNote?: string;
  children: ReactNode;
}

/** The frame of a Top Up step: progress, warnings, the main button, and Back to the previous step. */
export function StepScreen({
  card,
  step,
  action,
  actionNote,
  onChange,
  children,
}: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const previousStep = TOP_UP_STEPS[TOP_UP_STEPS.indexOf(step) - 1];

  function goBack(): void {
    if (previousStep) onChange({ step: previousStep });
    else goBackOrHome();
  }

  // Android's back button and iOS's edge swipe would otherwise discard the draft.
  usePreventRemove(previousStep !== undefined, goBack);

  return (
    <Screen
      title={t('purchase.title')}
      onBack={goBack}
      header={<StepIndicator currentStep={step} />}
      footer={
        <>
          <RefusalBanner />
          {actionNote && (
            <Text variant="caption" color="secondary" align="center">
              {actionNote}
            </Text>
          )}
          <Button {...action} size="large" disabled={action.disabled || isOffline} />
        </>
      }
    >
      <OfflineBanner />
      {card.lostAt !== null && (
        <Banner
          kind="warning"
          title={t('purchase.lost.title')}
          message={t('purchase.lost.message')}
        />
      )}
      {children}
    </Screen>
  );
}
