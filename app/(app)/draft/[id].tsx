export { DraftScreen as default } from '@/screens/draft/DraftScreen';
