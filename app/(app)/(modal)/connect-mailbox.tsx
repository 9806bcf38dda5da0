export { ConnectMailboxScreen as default } from '@/screens/accounts/ConnectMailboxScreen';
