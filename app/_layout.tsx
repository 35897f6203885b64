export { AppShell as default } from '@/components/shell/AppShell';
export { Recovery as ErrorBoundary } from '@/components/shell/Recovery';

export const unstable_settings = { anchor: '(tabs)' };
