export { DeskRecordScreen as default } from '@/features/record/desk-record-screen';
