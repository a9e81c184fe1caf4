import { Badge } from './badge';

export function MajorEventBadge({ className }: { className?: string }) {
  return <Badge label="Major event" tone="warning" className={className} />;
}
