export { CartographerScreen as default } from '@/screens/cartographer/CartographerScreen';
