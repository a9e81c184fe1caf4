export { describePlan, describeProStatus } from './plan-text';
export { useRestore } from './purchases';
export { useEntitlement, useOpenSubscriptionSettings } from './queries';
