export { ArbiterScreen as default } from '@/screens/arbiter/ArbiterScreen';
