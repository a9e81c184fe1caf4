export { RecordScreen as default } from '@/features/record/record-screen';
