export { CorrespondentScreen as default } from '@/screens/correspondent/CorrespondentScreen';
