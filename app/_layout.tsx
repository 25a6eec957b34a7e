export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';
export { RootLayout as default } from '@/components/root/RootLayout';

/** A link to any screen has Projects below it in the stack. */
export const unstable_settings = { anchor: 'index' };
