export { ImportScreen as default } from '@/screens/arbiter/ImportScreen';
