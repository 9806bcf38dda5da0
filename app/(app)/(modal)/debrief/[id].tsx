export { DebriefScreen as default } from '@/screens/debrief/DebriefScreen';
