export const safetyKeys = {
  blockedMembers: ['safety', 'blockedMembers'] as const,
};
