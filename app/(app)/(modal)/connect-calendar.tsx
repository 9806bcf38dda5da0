export { ConnectCalendarScreen as default } from '@/screens/meetings/ConnectCalendarScreen';
