export { FeedImportScreen as default } from '@/screens/cartographer/FeedImportScreen';
