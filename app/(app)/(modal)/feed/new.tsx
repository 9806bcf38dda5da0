export { NewFeedScreen as default } from '@/screens/cartographer/NewFeedScreen';
