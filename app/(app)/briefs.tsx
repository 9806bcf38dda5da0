export { BriefListScreen as default } from '@/screens/brief/BriefListScreen';
