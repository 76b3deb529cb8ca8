export { RenderErrorScreen as ErrorBoundary } from '@/components/shell/error-screens';
export { RootLayout as default } from '@/components/shell/root-layout';

// A deep link opens its route above the tabs, so that Close has a screen to return to.
export const unstable_settings = { anchor: '(tabs)' };
