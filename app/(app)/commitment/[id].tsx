export { CommitmentScreen as default } from '@/screens/keeper/CommitmentScreen';
