export { BrokenApp as ErrorBoundary } from '../features/shell/broken-screen';
export { RootLayout as default } from '../features/shell/root-layout';
