import { formatCount } from '@/lib/number-format';
import { useTimeFormat } from '@/hooks/use-time-format';

import { Banner } from './banner';

type DeskStatusBannersProps = {
  resumesAt?: string | null;
  isNewsDelayed?: boolean;
  /** Names how many markets are delayed, on a screen that shows several. */
  delayedCount?: number;
};

/** Says why the news on screen may not be current: a weekend pause or a stalled source. */
export function DeskStatusBanners({
  resumesAt,
  isNewsDelayed,
  delayedCount,
}: DeskStatusBannersProps) {
  const { formatWeekdayTime } = useTimeFormat();
  return (
    <>
      {resumesAt && (
        <Banner
          icon="pause"
          title="Macro desk is paused for the weekend"
          message={`Back ${formatWeekdayTime(resumesAt)}. Showing Friday's last state.`}
          className="mt-3"
        />
      )}
      {isNewsDelayed && (
        <Banner
          icon="clock"
          tone="warning"
          title={
            delayedCount
              ? `News is delayed for ${formatCount(delayedCount, 'market')}`
              : 'News is delayed'
          }
          message="Recent headlines may be missing."
          className="mt-3"
        />
      )}
    </>
  );
}
