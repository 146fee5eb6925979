import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  findAddedPaymentMethod,
  openPaymentMethodSetup,
  takePendingSetup,
} from '../stores/paymentMethodsStore';
import { pushToast } from '../stores/toastStore';
import { getPaymentMethodName } from '../utils/paymentMethodText';
import { useAction } from './useAction';

/** Connects a form, so that it survives the visit to the gateway and selects the new method. */
interface SetupForm<Draft> {
  getDraft: () => Draft;
  restoreDraft: (draft: Draft) => void;
  selectMethod: (methodId: string) => void;
}

export interface PaymentMethodSetupAction {
  start: () => void;
  isBusy: boolean;
}

/** Adds a bank card on the gateway's page, and reports the result back on the current screen. */
export function usePaymentMethodSetup<Draft>(form?: SetupForm<Draft>): PaymentMethodSetupAction {
  const { t } = useTranslation();
  const screenPath = usePathname();

  const finish = useAction(
    async () => {
      const setup = await takePendingSetup<Draft>(screenPath);
      if (!setup) return;
      form?.restoreDraft(setup.draft);

      const method = await findAddedPaymentMethod(setup.knownMethodIds);
      if (!method) return pushToast(t('account.paymentMethods.notAdded'), 'info');
      form?.selectMethod(method.id);
      pushToast(t('account.paymentMethods.added', { name: getPaymentMethodName(method) }));
    },
    { toastOnError: true },
  );

  const start = useAction(
    async () => {
      await openPaymentMethodSetup(screenPath, form?.getDraft());
      // A browser is now leaving the app, and finishes on the next mount.
      if (Platform.OS !== 'web') await finish.run();
    },
    { toastOnError: true },
  );

  const finishOnMount = useEffectEvent(finish.run);
  useEffect(() => void finishOnMount(), []);

  return { start: start.run, isBusy: start.isBusy };
}
