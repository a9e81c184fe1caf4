/** Captures each screen on sample data, and in the states that every screen shares. */
import { expect, test } from './support/fixtures';

const DAYS = { weekday: '2027-01-12T18:14:00Z', weekend: '2027-01-16T18:14:00Z' };
const FREE_PINS = ['XAUUSD', 'EURUSD', 'SPX', 'NVDA'];
const PINS = { free: FREE_PINS, pro: [...FREE_PINS, 'USDJPY', 'WTI', 'BTCUSD', 'AAPL'] };
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const PUBLIC_PATHS = {
  record: '/record',
  'record-stocks': '/record/stocks',
  'record-indices': '/record/indices',
};
const SIGNED_IN_PATHS = {
  board: '/',
  focus: '/focus',
  timeline: '/timeline',
  detail: '/markets/XAUUSD',
  'weigh-in': '/weigh-in/XAUUSD',
  briefs: '/briefs',
  calendar: '/calendar',
  settings: '/settings',
};
const LOADED_PATHS = {
  ...PUBLIC_PATHS,
  ...SIGNED_IN_PATHS,
  search: '/search',
  import: '/import',
  paywall: '/paywall',
  headlines: '/weigh-in/XAUUSD/headlines',
  headline: `/headlines/${UNKNOWN_ID}`,
  brief: `/briefs/${UNKNOWN_ID}`,
  read: `/reads/${UNKNOWN_ID}`,
  evidence: `/record/reads/${UNKNOWN_ID}`,
};

test.describe.configure({ timeout: 600_000 });

for (const [day, now] of Object.entries(DAYS)) {
  test(`every screen on a ${day}`, async ({ page, backend, signIn, captureScreen }) => {
    const captureAll = async (role, paths) => {
      for (const [name, path] of Object.entries(paths)) {
        await page.goto(path, { waitUntil: 'networkidle' });
        await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(
          0,
        );
        await captureScreen(`${day}-${role}-${name}`);
      }
    };
    await backend.reset(now);
    await backend.send('POST', '/dev/samples');
    const record = await backend.send('GET', '/record/macro');
    await captureAll('visitor', {
      ...PUBLIC_PATHS,
      evidence: `/record/reads/${record.items[0].id}`,
    });

    for (const [plan, symbols] of Object.entries(PINS)) {
      await signIn(plan);
      await backend.send('PATCH', '/me', { tourSeen: true });
      await backend.pin(...symbols);
      const scale = await backend.send('GET', '/markets/XAUUSD/weigh-in');
      const briefs = plan === 'pro' && (await backend.send('GET', '/briefs'));
      await captureAll(plan, {
        ...(briefs && { brief: `/briefs/${briefs.items[0].id}` }),
        'timeline-strong': '/timeline?kind=strong',
        'timeline-superseded': '/timeline?kind=superseded',
        ...SIGNED_IN_PATHS,
        'detail-stock': '/markets/NVDA',
        headline: `/headlines/${scale.blocks[0].headlineId}?symbol=XAUUSD`,
      });
    }
  });
}

const FAILURES = {
  loading: { handleRoute: () => {}, role: 'progressbar', name: 'Loading' },
  error: { handleRoute: (route) => route.abort(), role: 'button', name: 'Retry' },
};

for (const [state, { handleRoute, role, name }] of Object.entries(FAILURES)) {
  test(`every screen's ${state} state`, async ({
    page,
    backend,
    apiUrl,
    signIn,
    captureScreen,
  }) => {
    await signIn('pro');
    await backend.pin('XAUUSD');
    await page.route(`${apiUrl}/**`, handleRoute);
    for (const [screenName, path] of Object.entries(LOADED_PATHS)) {
      await page.goto(path);
      await expect.soft(page.getByRole(role, { name }).first(), path).toBeVisible();
      await captureScreen(`${state}-${screenName}`);
    }
  });
}

test('the error boundary', async ({ page, apiUrl, consoleProblems, captureScreen }) => {
  await page.route(`${apiUrl}/record?*`, (route) => route.fulfill({ json: {} }));
  await page.route(`${apiUrl}/record`, (route) => route.fulfill({ json: {} }));
  await page.goto('/record');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('error-boundary');
  // React logs the error that the boundary caught.
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
