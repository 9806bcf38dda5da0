export { EditContactScreen as default } from '@/screens/arbiter/ContactFormScreen';
