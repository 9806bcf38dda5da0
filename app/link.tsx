export { LinkScreen as default } from '@/screens/sign-in/LinkScreen';
