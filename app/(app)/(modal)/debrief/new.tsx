export { NewDebriefScreen as default } from '@/screens/debrief/NewDebriefScreen';
