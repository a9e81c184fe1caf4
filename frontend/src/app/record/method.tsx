export { MethodScreen as default } from '@/features/record/method-screen';
