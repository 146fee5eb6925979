import { useEffect } from 'react';

import { announceMessage } from '../services/announcer';

/** Announces `message` to screen readers each time that it changes to a non-empty text. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
