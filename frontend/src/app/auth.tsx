export { AuthReturnScreen as default } from '@/features/sign-in/auth-return-screen';
