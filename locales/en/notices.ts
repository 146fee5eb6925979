export const notices = {
  title: 'Notifications',
  filterLabel: 'Show notifications',
  all: 'All',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  allRead: 'All notifications marked as read',
  loadMoreFailed: 'We couldn’t load older notifications',
  type: { auto_recharge: 'Automatic payments', service: 'Service notice' },
  toggle: {
    notifyAutoRecharge: 'Auto-recharge alerts',
    notifyService: 'Service notices',
    onHint: 'Sent to you as they happen',
    offHint: 'Kept in this inbox only',
  },
  empty: {
    all: {
      title: 'No notifications yet',
      hint: 'Automatic top-ups, reminders and news from the operator will appear here.',
    },
    unread: { title: 'You’re all caught up', hint: 'Everything you’ve read is still under All.' },
  },
  link: {
    topUp: 'See the top-up',
    paymentMethods: 'Review payment methods',
    autoRecharge: 'Review auto-recharge',
    passRenewal: 'Review pass renewal',
    sharing: 'See who has this card',
    card: 'Open the card',
  },
  permission: {
    title: 'Push notifications are off',
    message: 'Allow them in your settings to hear about a charge the moment it happens.',
    action: 'Open settings',
    browserHint: 'Select the icon beside the address in your browser, then allow notifications.',
  },
};
