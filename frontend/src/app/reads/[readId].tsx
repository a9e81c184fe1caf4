export { ReadScreen as default } from '@/features/timeline/read-screen';
