import { beforeAll } from 'vitest';
import { registerCardTests } from '../../conformance/cardTests';
import { registerNfcTests } from '../../conformance/nfcTests';
import { registerOrderTests } from '../../conformance/orderTests';
import { setUpStandIn } from './setUpStandIn';

const standIn = setUpStandIn();
let cardNumber: string;

beforeAll(async () => {
  cardNumber = (await standIn.controls.issueCard()).number;
  for (const at of [new Date('2030-02-01T08:00:00Z'), new Date('2030-02-02T08:00:00Z')]) {
    await standIn.controls.loadAtKiosk(cardNumber, 500, at);
    await standIn.controls.rideBus(cardNumber, { at });
  }
});

const getTarget = () => ({ ...standIn, cardNumber });

registerCardTests(getTarget);
registerOrderTests(getTarget);
registerNfcTests(getTarget, (command) => standIn.controls.sendApdu(cardNumber, command));
