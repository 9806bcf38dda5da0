export { NewContactScreen as default } from '@/screens/arbiter/ContactFormScreen';
