import { useRef } from 'react';

import { parseCardQrCode } from '../domain/cardNumber';
import type { OperatorConfig } from '../domain/schemas/config';
import { playHaptic } from '../services/haptics';
import { previewCard } from '../stores/linkCardStore';
import { ApiError } from '../utils/apiError';
import { useAction } from './useAction';
import { useOpenLinkPreview } from './useOpenLinkPreview';

interface QrScan {
  isBusy: boolean;
  errorMessage: string | undefined;
  handleCode: (content: string) => void;
  /** Lets the last code be checked again. */
  reset: () => void;
}

export function useQrScan(config: OperatorConfig): QrScan {
  // The camera reports a code several times a second for as long as it stays in view.
  const lastContentRef = useRef<string | null>(null);
  const openPreview = useOpenLinkPreview('replace');

  const { run, isBusy, errorMessage, resetError } = useAction(async (content: string) => {
    lastContentRef.current = content;
    const number = parseCardQrCode(content, config);
    playHaptic(number.ok ? 'success' : 'warning');
    if (!number.ok) throw new ApiError(number.code);
    await previewCard(number.value, 'qr');
    openPreview();
  });

  return {
    isBusy,
    errorMessage,
    handleCode(content) {
      if (content !== lastContentRef.current) void run(content);
    },
    reset() {
      lastContentRef.current = null;
      resetError();
    },
  };
}
