import { expect, test } from 'vitest';
import { getGatewaySettings } from '../../../dev/startStandIns';
import { GatewayError } from '../../../server/gateways/gatewayError';
import { createSmtpSender } from '../../../server/gateways/smtpSender';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();
const MESSAGE = {
  to: 'ana@example.com',
  subject: 'Recarga de 10,00 €',
  text: 'Tarjeta 🚌 de Iñaki',
};

test('a message arrives with its non-ASCII text intact', async () => {
  await harness.context.messageSender.sendMessage(MESSAGE);

  const [message] = await harness.devConsole.getMail(MESSAGE.to);
  expect([message?.subject, message?.text.trim()]).toEqual([MESSAGE.subject, MESSAGE.text]);
});

test('a permanent refusal of the recipient is reported as rejected', async () => {
  await harness.devConsole.setFaults({ mail: 'refuse' });

  expect(await harness.context.messageSender.sendMessage(MESSAGE)).toBe('rejected');
});

test('sending works again after an outage', async () => {
  await harness.devConsole.setFaults({ mail: 'down' });
  await expect(harness.context.messageSender.sendMessage(MESSAGE)).rejects.toThrow(GatewayError);
  await harness.devConsole.setFaults({});

  expect(await harness.context.messageSender.sendMessage(MESSAGE)).toBe('sent');
});

test('a server that never answers causes a time-out', async () => {
  const sender = createSmtpSender(getGatewaySettings(harness.backend, 300).smtp);
  await harness.devConsole.setFaults({ mail: 'drop_replies' });

  await expect(sender.sendMessage(MESSAGE)).rejects.toThrow(GatewayError);
  sender.close();
});
