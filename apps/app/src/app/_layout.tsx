export { BrokenScreen as ErrorBoundary } from '@/screens/root/dead-ends'
export { RootLayout as default } from '@/screens/root/root-layout'
