import { useTimeFormat } from '@/lib/use-time-format';

import { Banner } from './banner';

type DeskStatusBannersProps = { resumesAt?: string | null; isNewsDelayed?: boolean };

/** Says why the news on screen may not be current: a weekend pause or a stalled source. */
export function DeskStatusBanners({ resumesAt, isNewsDelayed }: DeskStatusBannersProps) {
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
          title="News is delayed"
          message="Recent headlines may be missing."
          className="mt-3"
        />
      )}
    </>
  );
}
