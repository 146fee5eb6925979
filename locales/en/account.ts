export const account = {
  title: 'Account',
  memberSince: 'With Saldika since {{date}}',
  section: { payments: 'Payments', settings: 'Settings and help', data: 'Your data' },
  remove: 'Remove',
  language: { title: 'Language', hint: 'For the app, your emails and your receipts.' },
  download: { title: 'Download my data', fileName: 'saldika-my-data' },
  paymentMethods: {
    title: 'Payment methods',
    emptyTitle: 'No saved payment methods',
    emptyHint: 'Save a bank card to top up in two taps and to use auto-recharge.',
    note: 'You enter your bank card on the payment provider’s page. Saldika never sees its full number, and saving it costs nothing.',
    add: 'Add a payment method',
    added: '{{name}} added',
    notAdded: 'No new payment method was saved',
    default: 'Default',
    expired: 'Expired',
    makeDefault: 'Make default',
    defaultChanged: '{{name}} is now your default',
    remove: {
      title: 'Remove this payment method?',
      message:
        '{{name}} won’t be charged again. Any automatic payment that uses it pauses until you choose another.',
      willPause: 'This will pause',
      done: '{{name}} removed',
    },
  },
  passkeys: {
    title: 'Passkeys',
    emptyTitle: 'No passkeys yet',
    emptyHint: 'Sign in with your fingerprint, face or screen lock instead of waiting for a code.',
    note: 'You can always sign in with a code sent to your email, too.',
    add: 'Add a passkey',
    added: 'Passkey added',
    synced: 'Passkey synced across devices',
    deviceBound: 'Passkey on one device',
    addedAt: 'Added: {{time}}',
    lastUsedAt: 'Last used: {{time}}',
    neverUsed: 'Not used yet',
    remove: {
      action: 'Remove passkey',
      title: 'Remove this passkey?',
      message:
        'It will no longer sign you in to Saldika. Your device may still list it until you delete it there.',
      done: 'Passkey removed',
    },
  },
  help: {
    title: 'Help',
    contact: 'Contact the operator',
    call: 'Call {{name}}',
    email: 'Send an email',
    noApp: 'This device has no app for that.',
    questions: 'Common questions',
    topic: {
      pending: {
        question: 'I paid. Why hasn’t my balance changed?',
        answer:
          'An online top-up reaches the buses in about an hour, and is loaded the next time you use the card on one. Until then it’s listed as pending. Open it in Receipts to see where it is.',
      },
      doubleCharge: {
        question: 'My payment was interrupted. Will I pay twice?',
        answer:
          'No. When you open the app again, it picks up the same purchase and checks whether it was paid. Every charge has its own entry in Receipts, with a reference to quote to the operator.',
      },
      refund: {
        question: 'Can I get a top-up back?',
        answer:
          'Yes, as long as it hasn’t been loaded onto the card. Open it in Receipts and cancel it. If no bus loads it in 30 days, we refund it without being asked.',
      },
      autoRecharge: {
        question: 'How often can auto-recharge charge me?',
        answer:
          'At most once every 24 hours for each card, and never while its last automatic top-up is still waiting for a bus. You can also set a monthly limit.',
      },
      lost: {
        question: 'I’ve lost my card. What do I do?',
        answer:
          'Open the card and choose Lost card. Reporting it stops its automatic payments at once. Then contact the operator, who can block it.',
      },
      unusable: {
        question: 'My card is blocked or about to expire.',
        answer:
          'Only the operator can unblock or replace a card. Contact them with its number, then link your new card here.',
      },
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your cards stay in your account, and automatic payments keep running.',
    done: 'Signed out',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    money:
      'Balances and passes stay on your cards. Top-ups you’ve paid for still arrive or are refunded, and unpaid ones are cancelled.',
    pending: '{{amount}} is on its way to your linked cards.',
    consequence: {
      charges: 'Your cards are unlinked and automatic payments end.',
      erased: 'Your email, passkeys and payment methods are erased.',
      receipts: 'You lose access to your receipts. We keep only the tax records.',
    },
    acknowledge: 'I understand that this can’t be undone.',
    confirm: 'Delete my account',
    done: 'Your account has been deleted',
  },
};
