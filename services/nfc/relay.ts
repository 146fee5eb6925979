import { base16 } from 'rfc4648';

import type {
  NfcCommands,
  NfcSessionRequest,
  NfcStepReply,
  NfcStepRequest,
} from '../../domain/schemas/nfc';
import { i18n } from '../../locales/i18n';
import type { NfcService } from '../../types/nfc';
import type { NfcTapOptions, NfcTapResult } from '../../types/nfcTap';
import { getErrorMessage } from '../../utils/apiError';
import { getNfcProblem } from '../../utils/nfcProblem';
import { sendNfcStep, startNfcSession } from '../api/nfcSessions';

export type NfcTapRequest = Omit<NfcSessionRequest, 'phoneModel'>;

/** Waits for a card, relays APDUs between it and the server, and always releases the reader. */
export async function relayTap(
  nfc: NfcService,
  request: NfcTapRequest,
  options: NfcTapOptions,
): Promise<NfcTapResult> {
  // The release is not awaited: it takes a second or more, and the result can be shown meanwhile.
  try {
    const result = await runSession(nfc, request, options);
    const problem = getNfcProblem(result.outcome);
    void nfc.release(problem ? i18n.t(`nfc.problem.${problem}.title`) : undefined);
    return result;
  } catch (error) {
    void nfc.release(getErrorMessage(error));
    throw error;
  }
}

async function runSession(
  nfc: NfcService,
  request: NfcTapRequest,
  { signal, onConnected }: NfcTapOptions,
): Promise<NfcTapResult> {
  const { phoneModel } = await nfc.getReader();
  const connection = await nfc.connect({ prompt: i18n.t('nfc.prompt'), signal });
  if (connection !== 'connected') return { outcome: connection, cardNumber: null };
  onConnected();

  const session = await startNfcSession({ ...request, phoneModel });
  let reply: NfcStepReply = session;
  while ('commands' in reply) {
    reply = await sendNfcStep(session.id, await runCommands(nfc, reply));
  }
  const isInterruptedRead = request.purpose === 'read' && reply.outcome === 'not_written';
  return isInterruptedRead ? { outcome: 'not_read', cardNumber: null } : reply;
}

async function runCommands(
  nfc: NfcService,
  { seq, commands }: NfcCommands,
): Promise<NfcStepRequest> {
  const responses: string[] = [];
  try {
    for (const command of commands) {
      responses.push(base16.stringify(await nfc.transceive(base16.parse(command))));
    }
    return { seq, responses };
  } catch {
    return { seq, responses, error: 'tag_lost' };
  }
}
