export { EditCommitmentScreen as default } from '@/screens/keeper/CommitmentForm';
