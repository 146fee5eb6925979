export const cardDetail = {
  title: 'Card details',
  refreshed: 'Card up to date',
  topUpOffline: 'Offline. You can top up again once you’re connected.',
  facts: {
    balanceChecked: 'Balance checked',
    cardExpiry: 'Card expiry',
    nextPass: 'Next: {{name}}',
  },
  pending: {
    status: 'Pending',
    otherPayer: 'Paid by another account',
    inDoubtNote: 'confirmed at the card’s next tap or bus ride',
  },
  activity: 'Activity',
  tabs: { appTopUps: 'App top-ups', trips: 'Trips', cardTopUps: 'Card top-ups' },
  trips: {
    emptyTitle: 'No trips yet',
    emptyHint: 'The last {{limit}} trips made with this card appear here.',
  },
  cardTopUps: {
    source: { online: 'Online top-up', nfc: 'NFC top-up', kiosk: 'Kiosk' },
    emptyTitle: 'Nothing loaded yet',
    emptyHint:
      'The last {{limit}} top-ups loaded onto this card appear here, wherever they were bought.',
  },
  access: {
    private: {
      title: 'This card’s history is private',
      hint: 'You can see its balance and top it up. Its holder decides who sees where it has been.',
    },
    waiting: {
      title: 'Waiting for the holder',
      hint: 'You’ve asked to see this card’s trips and top-ups. We’ll tell you when the holder answers.',
    },
    ask: 'Ask the holder',
    sent: 'Request sent',
    verifyByNfc: 'I have the card: verify by NFC',
  },
  settings: 'Card settings',
  refreshByNfc: 'Refresh by NFC',
  rename: {
    action: 'Rename',
    title: 'Rename card',
    label: 'Alias',
    hint: 'Only you see it. Leave it empty to use the card’s number.',
    saved: 'Card renamed',
  },
  lowBalance: {
    title: 'Low-balance alert',
    off: 'Off',
    below: 'Below {{amount}}',
    label: 'Tell me when the balance is below',
    hint: 'It’s only a reminder. Nothing is charged.',
    saved: 'We’ll tell you when the balance is below {{amount}}',
    turnedOff: 'Low-balance alert turned off',
  },
  unlink: {
    action: 'Unlink',
    title: 'Unlink this card?',
    message:
      '{{name}} will leave your account. Its balance and passes stay on the card, and you keep your receipts.',
    rulesEnd: 'Your automatic payments for this card will end.',
    pendingFinish: 'Top-ups that are already paid will still reach the card.',
    confirm: 'Unlink card',
    done: 'Card unlinked',
  },
  sharing: {
    title: 'Who has this card',
    ownRole: {
      holder: {
        title: 'You’re the holder',
        hint: 'Anyone who links this card can see its balance and top it up. You decide who sees its trips.',
      },
      approved: {
        title: 'You can see its trips',
        hint: 'Another account holds this card and decides who has access to it.',
      },
    },
    others: 'Other accounts',
    emptyTitle: 'Only you have this card',
    emptyHint: 'If someone else links it, we’ll tell you and list them here.',
    linkedOn: 'Linked on {{date}}',
    role: {
      holder: 'Holder',
      approved: 'Sees balance and trips',
      requested: 'Asks to see trips',
      linked: 'Sees balance only',
    },
    approve: 'Approve access',
    decline: 'Decline',
    revoke: 'Revoke access',
    roleChanged: {
      approved: '{{email}} can now see trips',
      linked: '{{email}} can’t see trips',
    },
    handOver: {
      action: 'Make holder',
      title: 'Hand this card over?',
      message:
        '{{email}} will become the holder and decide who has access, including you. Only they can hand it back.',
      confirm: 'Hand over',
      done: '{{email}} is now the holder',
    },
    remove: {
      action: 'Remove',
      title: 'Remove this account?',
      message:
        'The card will leave the account of {{email}}. Their automatic payments end, and top-ups they’ve already paid still arrive.',
      confirm: 'Remove account',
      done: '{{email}} removed',
    },
  },
  lost: {
    title: 'Lost card',
    reportTitle: 'Stop automatic payments',
    reportHint:
      'Reporting the card lost stops auto-recharge and pass renewal at once, and tells the other accounts that have it. You can undo it.',
    report: 'Report lost',
    reported: 'Automatic payments stopped',
    reportedTitle: 'Reported lost',
    chargesStopped: 'Nobody is charged automatically for this card until it’s marked as found.',
    nextSteps: 'What to do next',
    notAllowed: 'Only the card’s holder, or whoever pays for it automatically, can change this.',
    refundTitle: 'Get your money back',
    refundHint: 'Cancel what hasn’t reached the card yet, before someone else uses it on a bus.',
    blockTitle: 'Tell the operator',
    alreadyBlocked:
      'The operator has blocked this card. To ask about a replacement, give them this number:',
    blockHint: 'The card keeps working until the operator blocks it. Give them this number:',
    found: {
      action: 'Found it',
      title: 'Found your card?',
      message:
        'Any auto-recharge or pass renewal will resume. If one is due, it’s charged right away.',
      confirm: 'Mark as found',
      done: 'Card marked as found',
    },
  },
};
