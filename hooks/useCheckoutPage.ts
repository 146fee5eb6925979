import { useEffect, useEffectEvent } from 'react';

import { openCheckoutPage } from '../services/checkoutPage';
import { acknowledgePurchase } from '../stores/purchaseStore';
import { getTopUpResource } from '../stores/topUpsStore';
import { useAction } from './useAction';

export const CHECKOUT_RETURN_PATH = 'checkout-return';

/** Opens the gateway's page: unprompted for a purchase that the rider has just made, or on `open`. */
export function useCheckoutPage(topUpId: string): { isOpen: boolean; open: () => void } {
  const { run, isBusy } = useAction(
    async () => {
      const topUpResource = getTopUpResource(topUpId);
      const checkoutUrl = topUpResource.getData()?.checkoutUrl;
      if (!checkoutUrl) return;
      await openCheckoutPage(checkoutUrl, CHECKOUT_RETURN_PATH);
      topUpResource.invalidate();
      await topUpResource.load();
    },
    { toastOnError: true },
  );

  const openIfNew = useEffectEvent(async () => {
    if (await acknowledgePurchase(topUpId)) await run();
  });
  useEffect(() => {
    void openIfNew();
  }, [topUpId]);

  return { isOpen: isBusy, open: run };
}
