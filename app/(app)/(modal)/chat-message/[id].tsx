export { ChatMessageScreen as default } from '@/screens/chat/ChatMessageScreen';
