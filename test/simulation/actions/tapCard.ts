import type { NfcCommands, NfcStepRequest } from '../../../domain/schemas/nfc';
import { createSessionRequest, transmitCommands } from '../../support/nfcRelay';
import { sendRequest, type Rider } from '../rider';
import type { World } from '../world';

/** Sends a batch to the card, which may be pulled away, and returns what the phone reports. */
async function transmitBatch(
  { cardControls, random, scheduler }: World,
  cardNumber: string,
  { seq, commands }: NfcCommands,
): Promise<NfcStepRequest | null> {
  const transceive = (command: string) => cardControls.sendApdu(cardNumber, command);
  if (random.drawBoolean(0.8)) {
    return { seq, responses: await transmitCommands(transceive, commands) };
  }

  const sentCount = random.drawInteger(0, commands.length);
  const responses = await transmitCommands(transceive, commands.slice(0, sentCount));
  if (random.drawBoolean(0.3)) {
    scheduler.spawnTask(() => transmitCommands(transceive, commands), random.drawInteger(1, 60));
  } else {
    await cardControls.removeFromReader(cardNumber);
  }
  const truthfulReport = { seq, responses, error: 'tag_lost' as const };
  const falseFailure = { ...truthfulReport, responses: [] };
  const falseSuccess = { seq, responses: commands.map((_, index) => responses[index] ?? '9000') };
  return random.pickItem([truthfulReport, falseFailure, falseSuccess, null])!;
}

/** Runs one NFC session: a load of `topUpId`, or a read. Resolves to its outcome, if it has one. */
export async function tapCard(world: World, rider: Rider, cardNumber: string, topUpId?: string) {
  const { random, scheduler } = world;
  const isOtherCard = random.drawBoolean(0.05);
  const tappedNumber = isOtherCard ? random.pickItem(world.cardsInUse)!.number : cardNumber;
  const post = (url: string, payload: object) => sendRequest(world, rider, 'POST', url, payload);

  let reply = await post('/nfc/sessions', createSessionRequest(topUpId));
  const stepsUrl = `/nfc/sessions/${reply.body.id}/steps`;
  while (reply.body.commands) {
    if (random.drawBoolean(0.2)) await scheduler.waitForTicks(random.drawInteger(0, 5));
    const step = await transmitBatch(world, tappedNumber, reply.body);
    if (!step) break;
    if (random.drawBoolean(0.2)) await scheduler.waitForTicks(random.drawInteger(0, 5));
    reply = await post(stepsUrl, step);
    if (reply.status >= 500) reply = await post(stepsUrl, step);
  }
  return reply.body.outcome as string | undefined;
}
