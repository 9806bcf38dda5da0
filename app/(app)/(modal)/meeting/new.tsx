export { MeetingFormScreen as default } from '@/screens/meetings/MeetingFormScreen';
