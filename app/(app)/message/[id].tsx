export { MessageScreen as default } from '@/screens/correspondent/MessageScreen';
