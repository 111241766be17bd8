export { ErrorScreen as ErrorBoundary } from '@/features/shell/error-screen';
export { RootStack as default } from '@/features/shell/root-stack';
