export { describePlan, describeProStatus } from './plan-text';
export { useEntitlement, useOpenSubscriptionSettings, useRestore } from './queries';
