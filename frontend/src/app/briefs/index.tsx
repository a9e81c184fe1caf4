export { BriefListScreen as default } from '@/features/briefs/brief-list-screen';
