export const nfc = {
  prompt: 'Hold your card to the phone',
  hint: 'Lay it flat against the back, near the top, and keep it there until we say it’s done.',
  waiting: 'Waiting for your card',
  connected: 'Keep the card still',
  tapAgain: 'Tap again',
  off: {
    title: 'NFC is switched off',
    message: 'Switch on NFC in your phone’s settings, under Connections, then come back here.',
    action: 'Open NFC settings',
  },
  unavailable: {
    title: 'NFC isn’t available here',
    message: 'This needs a phone with NFC that the operator has approved.',
  },
  problem: {
    no_card: {
      title: 'No card found',
      message: 'Take the card out of its wallet or case, and try again.',
    },
    denied: {
      title: 'NFC isn’t allowed',
      message:
        'Saldika needs NFC to reach the chip in your card, and this phone isn’t allowing it.',
    },
    not_read: {
      title: 'We couldn’t read the card',
      message: 'Check that it’s a transit card, and keep it still for a few seconds.',
    },
    not_written: {
      title: 'The card moved too soon',
      message: 'Nothing was loaded yet. Tap again to finish: you won’t be charged again.',
    },
    in_doubt: {
      title: 'We need to check the card',
      message:
        'It moved at the last moment, so it may already be loaded. Tap again to find out, or your next bus ride will. It can’t be loaded twice.',
    },
    wrong_card: {
      title: 'That’s a different card',
      message: 'We didn’t change it. Use the card shown here.',
    },
    refused: { title: 'The operator refused this card', message: 'Nothing was changed on it.' },
  },
  read: {
    title: 'Read card',
    done: 'Card up to date',
    doneMessage: 'Its balance, trips and top-ups were read just now.',
  },
};
