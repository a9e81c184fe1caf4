export { ErrorBoundary } from '@/features/navigation/error-boundary';
export { RootLayout as default } from '@/features/navigation/root-layout';
