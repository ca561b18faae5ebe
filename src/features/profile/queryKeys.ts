export const profileKeys = {
  account: ['account'] as const,
};
