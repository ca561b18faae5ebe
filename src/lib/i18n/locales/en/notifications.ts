export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  dismiss: 'Dismiss notification',
  empty: {
    title: 'No notifications yet',
    message: 'Messages, offers and news about listings you asked about will be here.',
    action: 'Browse listings',
  },
  permission: {
    message: 'Notifications are off on this phone, so you may miss a reply.',
    allow: 'Turn on',
    openSettings: 'Settings',
  },
};
