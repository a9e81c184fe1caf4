import { addDays } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';

import type { Entitlement, PlanTerms } from '@/generated';
import type { TimeFormat } from '@/lib/time-format';
import type { Offer } from '@/services/billing-service';

/** Returns the trial offer if both the store and the server allow one, else the plain offer. */
export function selectOffer(offers: Offer[], entitlement: Entitlement): Offer | undefined {
  if (!entitlement.isPurchaseAvailable) return undefined;
  const trialOffer = offers.find((offer) => offer.trialDays > 0);
  const plainOffer = offers.find((offer) => offer.trialDays === 0);
  return (entitlement.isTrialAvailable && trialOffer) || plainOffer;
}

export function describeOffer(offer: Offer, timeFormat: TimeFormat, now: number | Date) {
  if (offer.trialDays === 0) {
    return {
      actionLabel: `Subscribe for ${offer.price} a month`,
      terms: `${offer.price} today, then every month.`,
    };
  }
  const trialEnd = timeFormat.formatPattern(addDays(now, offer.trialDays), 'd MMM');
  return {
    actionLabel: `Start ${offer.trialDays}-day free trial`,
    terms: `Free until ${trialEnd}, then ${offer.price} a month.`,
  };
}

/** "Live", "1h later" or "45m later". */
export function describeDelay({ strongReadDelayMinutes: minutes }: PlanTerms): string {
  if (minutes === 0) return 'Live';
  return minutes % minutesInHour === 0 ? `${minutes / minutesInHour}h later` : `${minutes}m later`;
}

export function describePlan({ boardLimit, strongReadDelayMinutes: minutes }: PlanTerms): string {
  return minutes === 0
    ? `Live strong reads and alerts on up to ${boardLimit} markets.`
    : `${boardLimit} markets, with strong reads and alerts ${minutes} minutes after they post.`;
}

/** Says when the Pro plan of `entitlement` renews or ends. */
export function describeProStatus(entitlement: Entitlement, { formatDate }: TimeFormat): string {
  const { subscription, expiresAt } = entitlement;
  if (!subscription) {
    return expiresAt ? `Complimentary until ${formatDate(expiresAt)}.` : 'Complimentary access.';
  }
  const date = formatDate(subscription.expiresAt);
  if (subscription.isTrial) {
    return `Free trial until ${date}. ${subscription.willRenew ? 'It then renews monthly.' : "It won't renew."}`;
  }
  return subscription.willRenew ? `Renews on ${date}.` : `Ends on ${date}. It won't renew.`;
}
