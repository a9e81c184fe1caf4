import { createTimeFormat } from '@/lib/time-format';
import { SERVER_TIME } from '@tests/api-stub';
import { TRIAL_ENTITLEMENT } from '@tests/billing-factory';

import { describeProStatus } from './plan-text';

const { expiresAt } = TRIAL_ENTITLEMENT;
const timeFormat = createTimeFormat('ET', SERVER_TIME);

test.each([
  [true, true, 'Free trial until Tue 19 Jan. It then renews monthly.'],
  [true, false, "Free trial until Tue 19 Jan. It won't renew."],
  [false, true, 'Renews on Tue 19 Jan.'],
  [false, false, "Ends on Tue 19 Jan. It won't renew."],
])('describes a subscription with isTrial %s and willRenew %s', (isTrial, willRenew, expected) => {
  const entitlement = { ...TRIAL_ENTITLEMENT, subscription: { expiresAt, isTrial, willRenew } };

  expect(describeProStatus(entitlement, timeFormat)).toBe(expected);
});

test.each([
  [expiresAt, 'Complimentary until Tue 19 Jan.'],
  [null, 'Complimentary access.'],
])('describes a grant that expires at %s', (grantExpiresAt, expected) => {
  const entitlement = { ...TRIAL_ENTITLEMENT, subscription: null, expiresAt: grantExpiresAt };

  expect(describeProStatus(entitlement, timeFormat)).toBe(expected);
});
