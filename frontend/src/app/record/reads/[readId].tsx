export { EvidenceScreen as default } from '@/features/record/evidence-screen';
