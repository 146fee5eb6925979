export const autoRecharge = {
  status: { off: 'Off', active: 'On', paused: 'Paused' },
  turnOff: 'Turn off',
  whenResumed: 'Once it resumes',
  saveAndPay: 'Save and pay {{amount}} now',
  saveAndResume: 'Save and resume',
  payWith: 'Pay with',
  noMethod: 'Add a payment method first.',
  unselectedMethod: 'your bank card',
  otherAccount: {
    title: 'Set up by another account',
    hint: 'One account does this for each card, so it’s never paid twice. Only the card’s holder can take it over.',
    holderHint: 'Turning yours on replaces theirs, and we’ll tell them.',
  },
  unsaved: {
    title: 'Leave without saving?',
    message: 'Your changes take effect only when you save them.',
    discard: 'Discard changes',
    keep: 'Keep editing',
  },
  wallet: {
    title: 'Auto-recharge',
    pausedTitle: 'Auto-recharge is paused',
    saved: 'Auto-recharge saved',
    turnedOff: 'Auto-recharge is off',
    field: {
      threshold: 'When the balance is below',
      topUp: 'Top up by',
      monthlyLimit: 'Monthly limit (optional)',
    },
    presets: 'Suggestions: {{label}}',
    noLimit: 'No limit',
    chargedThisMonth: '{{amount}} charged automatically so far this month.',
    thresholdTooHigh:
      'This amount plus the top-up must be under {{cap}}, the most a card can hold.',
    offSummary:
      'You aren’t charged automatically. Turn it on to have this card topped up before it runs out.',
    invalidSummary: 'Check the amounts below to see what will happen.',
    summary:
      'When the balance falls below {{threshold}}, we’ll charge {{amount}} to {{method}}, at most once every 24 hours.',
    summaryWithLimit:
      'When the balance falls below {{threshold}}, we’ll charge {{amount}} to {{method}}, at most once every 24 hours and up to {{limit}} a month.',
    timing: {
      immediate:
        'It’s already below {{threshold}}, so we’ll charge {{amount}} as soon as you save.',
      afterPendingTopUp: 'Nothing more is charged until what’s pending has reached the card.',
      nextMonth: 'That leaves no room for another charge until next month.',
      afterInterval:
        'The next one can’t come before {{time}}, so top up yourself if you need to ride sooner.',
    },
  },
  pass: {
    title: 'Pass renewal',
    pausedTitle: 'Pass renewal is paused',
    saved: 'Pass renewal saved',
    turnedOff: 'Pass renewal is off',
    product: 'Pass to renew',
    interval_one: 'Every day',
    interval_other: 'Every {{count}} days',
    noProducts: 'The operator has no pass on sale for this card’s profile right now.',
    offSummary:
      'You aren’t charged automatically. Turn it on to have the next pass ready before this one ends.',
    noProductSummary: 'Choose a pass below to see what will happen.',
    summary:
      '{{days}} days before each pass ends, we’ll charge {{price}} to {{method}} for the next {{name}}. If the price changes, we’ll ask you first.',
    freeSummary:
      '{{days}} days before each pass ends, we’ll order the next {{name}}, free of charge. If it ever has a price, we’ll ask you first.',
    dueNow: 'A renewal is already due, so we’ll charge it as soon as you save.',
    nextCharge: 'The next charge is on {{date}}.',
    priceChanged:
      'You agreed to {{oldPrice}}, and it now costs {{newPrice}}. Saving accepts the new price.',
    noPass: {
      title: 'No pass to renew yet',
      hint: 'Once a pass is loaded on this card, you can have it renewed automatically.',
      action: 'Buy a pass',
    },
  },
  pause: {
    payment_declined: {
      cause: 'Your bank declined the last payment.',
      fix: 'Choose another payment method, or check with your bank, then save to resume.',
    },
    authentication_required: {
      cause: 'Your bank wants you to approve payments with this bank card.',
      fix: 'Add it again or choose another, then save to resume.',
    },
    payment_method_expired: {
      cause: 'Its payment method has expired.',
      fix: 'Choose another, then save to resume.',
    },
    payment_method_removed: {
      cause: 'Its payment method was removed.',
      fix: 'Choose another, then save to resume.',
    },
    not_collected: {
      cause: 'The card wasn’t used for 30 days, so we refunded its last top-up.',
      fix: 'Save to resume when the card is back in use.',
    },
    order_refused: {
      cause: 'The operator refused the last top-up, so we refunded it.',
      fix: 'Check the card with the operator, then save to resume.',
    },
    card_not_active: {
      cause: 'The card is blocked or has expired.',
      fix: 'Once the operator has reactivated it, save to resume.',
    },
    amount_not_allowed: {
      cause: 'The operator’s limits have changed.',
      fix: 'Adjust the amounts, then save to resume.',
    },
    price_changed: {
      cause: 'The price of the pass has changed, so we didn’t charge you.',
      fix: 'Check the new price, then save to resume.',
    },
    not_eligible: {
      cause: 'This card can no longer have that pass, so we didn’t charge you.',
      fix: 'Choose another pass, then save to resume.',
    },
    renewal_cancelled: {
      cause: 'The last renewal was cancelled, and we won’t charge for it twice.',
      fix: 'Buy the next pass yourself, then save to resume.',
    },
    card_lost: {
      cause: 'The card is reported lost.',
      fix: 'It resumes when the card is marked as found.',
    },
    monthly_limit_reached: {
      cause: 'Another top-up would go over your monthly limit.',
      fix: 'It resumes next month, or when you raise the limit.',
    },
    service_suspended: {
      cause: 'We’ve stopped all automatic payments for a while.',
      fix: 'It will resume by itself. Until then, top up as usual.',
    },
  },
};
