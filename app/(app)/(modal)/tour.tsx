export { ReplayedTour as default } from '@/screens/tour/Tour';
