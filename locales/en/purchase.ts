export const purchase = {
  title: 'Top Up',
  step: { item: 'Choose', channel: 'Method', review: 'Pay' },
  stepPosition: 'Step {{position}} of {{count}}: {{name}}',
  lost: {
    title: 'This card is reported lost',
    message: 'Whoever has it could spend what you add.',
  },
  kind: { label: 'What to load', wallet: 'Wallet', pass: 'Pass' },
  amount: {
    label: 'Amount',
    customLabel: 'Custom amount',
    hint: 'Whole euros, from {{min}} to {{max}}.',
    belowMinimum: 'The minimum top-up is {{min}}.',
    aboveMaximum: 'The maximum top-up is {{max}}.',
    overCap:
      'You can add up to {{available}}. A card holds {{cap}} at most, counting pending top-ups.',
    full: 'This card can’t take more for now. It holds {{cap}} at most, counting pending top-ups.',
  },
  pass: {
    listLabel: 'Passes for this card',
    duration_one: '{{count}} day',
    duration_other: '{{count}} days',
    free: 'Free',
    emptyTitle: 'No passes for this card',
    emptyMessage:
      'The operator has none on sale for the {{profile}} profile. You can still add money to the wallet.',
    unavailable: 'You can’t buy this pass now',
    chooseAgain: 'Choose something else',
    lateStart:
      'If your first bus ride is after the start date, the pass starts on that day and keeps all its days.',
    outlivesTitle: 'The card expires before the pass ends',
    outlives_one: 'The card expires on {{date}}, so you may lose the last day of this pass.',
    outlives_other:
      'The card expires on {{date}}, so you may lose the last {{count}} days of this pass.',
  },
  channel: {
    heading: 'How should it reach the card?',
    online: {
      hint: 'No card needed. Any bus loads it, from about an hour after you pay.',
      summary: 'Online, on a bus in about 1 h',
    },
    nfc: {
      hint: 'Hold the card to this phone after you pay, and it’s loaded at once.',
      summary: 'NFC, at once',
    },
  },
  review: {
    heading: 'Review',
    card: 'Card',
    channel: 'Method',
    balanceAfter: 'Balance once loaded',
    startDate: 'Starts',
    endDate: 'Last valid day',
    pending: 'Already paid and on its way to this card: {{amount}}.',
  },
  payment: {
    heading: 'Pay with',
    bankCard: 'Bank card',
    otherBankCard: 'Another bank card',
    bankCardHint: 'You enter it on the secure payment page',
    expires: 'Expires {{date}}',
    expired: 'Expired {{date}}',
    save: 'Save this bank card for next time',
    chargedTo: 'Charged now to {{method}}',
    pay: 'Pay {{amount}}',
    confirmFree: 'Get this pass',
    refused: 'This purchase wasn’t made',
  },
  confirming: {
    title: 'Confirming your purchase',
    message:
      'We’re checking your {{amount}} top-up. If the connection drops or you close the app, we pick it up again. You won’t be charged twice.',
  },
  unfinished: {
    heading: 'Finish this one first?',
    title: 'Unfinished top-up',
    unpaid: 'Your {{amount}} top-up for {{name}} is waiting for payment.',
    unwritten: 'Your {{amount}} top-up for {{name}} is paid. Hold the card to the phone to finish.',
    resume: 'Resume',
    skip: 'Start another anyway',
  },
  result: {
    unpaid: {
      title: 'Waiting for your payment',
      message:
        'Finish it on the secure payment page. If you don’t, it’s cancelled after 15 minutes.',
    },
    awaitingPayment: {
      title: 'Confirming your payment',
      message:
        'We’re waiting for your bank. You can leave this screen, and there’s no need to pay again.',
    },
    awaitingBus: {
      title: 'Top-up confirmed',
      message:
        'It will be ready in about an hour. After that, use the card on any bus and it’s loaded.',
    },
    applied: {
      title: 'It’s on your card',
      message: 'You can use it right now.',
      balance: 'Your new balance is {{balance}}.',
    },
    failedTitle: 'The top-up didn’t go through',
    cancelledTitle: 'Top-up cancelled',
    refunding: 'The money goes back to the bank card that you paid with.',
    refunded: 'Your bank may take a few days to show the refund.',
    reference: 'Reference',
    readyAt: 'Ready from about',
    viewReceipt: 'View receipt',
    refundNote: 'Not loaded in 15 minutes? We refund you.',
  },
};
