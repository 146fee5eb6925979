import assert from 'node:assert/strict';
import type {
  NfcCommands,
  NfcResult,
  NfcSession,
  NfcStepReply,
  NfcStepRequest,
} from '../../domain/schemas/nfc';

/** A card on the reader of the phone: hex in, hex out. */
export type Transceive = (command: string) => Promise<string>;

export interface NfcApiClient {
  post(path: string, body?: object): Promise<{ status: number; body: any }>;
}

export async function transmitCommands(transceive: Transceive, commands: string[]) {
  const responses: string[] = [];
  for (const command of commands) responses.push(await transceive(command));
  return responses;
}

/** Relays commands and responses, as a truthful phone does, until a reply has no commands. */
export async function relayUntilEnd<Reply>(
  firstBatch: NfcCommands,
  transceive: Transceive,
  submitStep: (step: NfcStepRequest) => Promise<Reply>,
) {
  let reply: unknown = firstBatch;
  while (reply instanceof Object && 'commands' in reply) {
    const { seq, commands } = reply as NfcCommands;
    reply = await submitStep({ seq, responses: await transmitCommands(transceive, commands) });
  }
  return reply as Exclude<Reply, NfcCommands>;
}

export function createSessionRequest(topUpId?: string) {
  return { purpose: topUpId ? 'load' : 'read', topUpId, phoneModel: 'dev-phone' };
}

/** Starts a load of `topUpId`, or a read without it. */
export async function startNfcSession(client: NfcApiClient, topUpId?: string): Promise<NfcSession> {
  const { status, body } = await client.post('/nfc/sessions', createSessionRequest(topUpId));
  assert(status < 300, `POST /nfc/sessions returned ${status} ${body.code}`);
  return body;
}

export async function submitNfcStep(
  client: NfcApiClient,
  sessionId: string,
  step: NfcStepRequest,
): Promise<NfcStepReply> {
  const { status, body } = await client.post(`/nfc/sessions/${sessionId}/steps`, step);
  assert(status < 300, `NFC step ${step.seq} returned ${status} ${body.code}`);
  return body;
}

/** Runs a whole session through the API of the server. */
export async function tapCard(client: NfcApiClient, transceive: Transceive, topUpId?: string) {
  const session = await startNfcSession(client, topUpId);
  const result: NfcResult = await relayUntilEnd(session, transceive, (step) =>
    submitNfcStep(client, session.id, step),
  );
  return result;
}

/** Runs a load until the commit command is released, and returns that batch without sending it. */
export async function relayUntilCommit(
  client: NfcApiClient,
  transceive: Transceive,
  topUpId: string,
): Promise<NfcSession> {
  const { id, seq, commands } = await startNfcSession(client, topUpId);
  const responses = await transmitCommands(transceive, commands);
  const reply = await submitNfcStep(client, id, { seq, responses });
  assert('commands' in reply, `the session ended early with ${JSON.stringify(reply)}`);
  return { id, ...reply };
}
