export { SignalScreen as default } from '@/screens/atlas/SignalScreen';
