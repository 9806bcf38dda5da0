export { SignInReturnScreen as default } from '@/screens/accounts/SignInReturnScreen';
