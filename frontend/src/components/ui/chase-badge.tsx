import { Badge } from './badge';

export const CHASE_BADGES = {
  stretched: { label: 'STRETCHED', tone: 'warning' },
  no_chase: { label: 'NO-CHASE', tone: 'bear' },
} as const;

export function ChaseBadge({ status }: { status: keyof typeof CHASE_BADGES }) {
  return <Badge {...CHASE_BADGES[status]} />;
}
