export { DebriefsScreen as default } from '@/screens/debrief/DebriefsScreen';
