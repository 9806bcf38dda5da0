export { FeedScreen as default } from '@/screens/cartographer/FeedScreen';
