export { NewCommitmentScreen as default } from '@/screens/keeper/CommitmentForm';
