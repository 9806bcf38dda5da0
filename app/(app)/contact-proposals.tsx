export { ProposalsScreen as default } from '@/screens/arbiter/ProposalsScreen';
