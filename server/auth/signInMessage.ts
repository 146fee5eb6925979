import type { Language } from '../../domain/limits';
import type { Message } from '../gateways/senders';

export function renderSignInMessage(
  code: string,
  lifetimeMinutes: number,
  language: Language,
): Omit<Message, 'to'> {
  const messages: Record<Language, Omit<Message, 'to'>> = {
    en: {
      subject: `${code} is your Saldika sign-in code`,
      text: [
        `Your Saldika sign-in code is ${code}`,
        `It works once, for ${lifetimeMinutes} minutes. Don't share it: we will never ask you for it.`,
        "If you didn't ask for it, you can ignore this message.",
      ].join('\n\n'),
    },
    es: {
      subject: `${code} es tu código de acceso a Saldika`,
      text: [
        `Tu código de acceso a Saldika es ${code}`,
        `Sirve una sola vez, durante ${lifetimeMinutes} minutos. No lo compartas: nunca te lo pediremos.`,
        'Si no lo has pedido tú, puedes ignorar este mensaje.',
      ].join('\n\n'),
    },
  };
  return messages[language];
}
