export { AtlasScreen as default } from '@/screens/atlas/AtlasScreen';
