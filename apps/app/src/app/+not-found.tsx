export { UnknownAddress as default } from '@/screens/root/dead-ends'
