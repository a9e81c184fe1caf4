export { BriefScreen as default } from '@/features/briefs/brief-screen';
