export { MemberLayout as default } from '@/features/shell/MemberLayout';

// A screen that a deep link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
