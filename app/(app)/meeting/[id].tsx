export { CueCardScreen as default } from '@/screens/meetings/CueCardScreen';
