export const notificationKeys = {
  all: ['notifications'] as const,
  list: ['notifications', 'list'] as const,
  unreadCount: ['notifications', 'unreadCount'] as const,
  permission: ['pushPermission'] as const,
  registration: ['pushRegistration'] as const,
};
