export { HeadlineScreen as default } from '@/features/headline/headline-screen';
