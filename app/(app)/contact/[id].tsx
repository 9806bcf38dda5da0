export { ContactScreen as default } from '@/screens/arbiter/ContactScreen';
