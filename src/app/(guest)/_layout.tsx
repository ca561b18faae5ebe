export { GuestLayout as default } from '@/features/shell/GuestLayout';

export const unstable_settings = { anchor: 'welcome' };
