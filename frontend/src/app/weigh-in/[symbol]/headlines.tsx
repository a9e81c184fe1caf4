export { HeadlineListScreen as default } from '@/features/weigh-in/headline-list-screen';
