export { KeeperScreen as default } from '@/screens/keeper/KeeperScreen';
