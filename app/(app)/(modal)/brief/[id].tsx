export { PlayerScreen as default } from '@/screens/brief/PlayerScreen';
