export const notificationsStrings = {
  title: 'Notifications',
  search: 'Search notifications',
  unreadLabel: 'Notifications, {{count}} unread',
  toast: '{{networkName}}: {{title}}',
  missed: 'You have {{count}} new notifications.',
  view: 'View',
  unread: 'New',
  empty: {
    title: 'No notifications',
    message: 'If a schedule, a light or your gateway needs you, you’ll see it here.',
  },
  settings: {
    title: 'Notify me when',
    scheduleFailed: 'A schedule fails',
    scheduleExpiring: 'A schedule is about to expire',
    gatewayOffline: 'The gateway goes offline',
    devicesOffline: 'Devices go offline',
    email: 'Also send an e-mail',
    emailDetail: 'For networks you own. It reaches you while the app is closed.',
  },
} as const;
