import type {
  NfcSession,
  NfcSessionRequest,
  NfcStepReply,
  NfcStepRequest,
} from '../../domain/schemas/nfc';
import { hasErrorCode } from '../../utils/apiError';
import { apiClient } from '../http/apiClient';

/** iOS disconnects a card after about 20 s, which has to cover the retries of a step. */
const REQUEST_TIMEOUT_MS = 6_000;
const MAX_STEP_ATTEMPTS = 3;

export async function startNfcSession(request: NfcSessionRequest): Promise<NfcSession> {
  return (
    await apiClient.post<NfcSession>('/nfc/sessions', request, { timeout: REQUEST_TIMEOUT_MS })
  ).data;
}

/** Resends a step that got no answer. That is safe, because a repeated `seq` replays its reply. */
export async function sendNfcStep(sessionId: string, step: NfcStepRequest): Promise<NfcStepReply> {
  const path = `/nfc/sessions/${sessionId}/steps`;
  for (let attempt = 1; ; attempt++) {
    try {
      return (await apiClient.post<NfcStepReply>(path, step, { timeout: REQUEST_TIMEOUT_MS })).data;
    } catch (error) {
      const isRetryable = hasErrorCode(
        error,
        'offline',
        'timeout',
        'service_unavailable',
        'card_system_unavailable',
      );
      if (!isRetryable || attempt === MAX_STEP_ATTEMPTS) throw error;
    }
  }
}
