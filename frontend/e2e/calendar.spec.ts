import { expect, test } from './support/fixtures';

const createListing = (
  time: string,
  currency: string,
  title: string,
  impact: string,
  figures = {},
) => ({
  scheduled_at: `2027-01-${time}:00Z`,
  currency,
  title,
  impact,
  ...figures,
});

const LISTINGS = [
  createListing('11T15:00', 'USD', 'ISM Services PMI', 'medium', {
    forecast: '52.6',
    previous: '53.1',
    actual: '51.5',
  }),
  createListing('12T10:00', 'EUR', 'Germany ZEW Economic Sentiment', 'medium', {
    forecast: '-3.5',
    previous: '1.2',
    actual: '-7.3',
  }),
  createListing('12T15:26', 'USD', 'CPI y/y', 'high', { forecast: '3.1%', previous: '3.3%' }),
  createListing('12T17:00', 'EUR', 'ECB Press Conference', 'high'),
  createListing('13T00:00', 'JPY', 'Bank Holiday', 'holiday'),
  createListing('13T19:00', 'USD', 'Federal Funds Rate', 'high', {
    forecast: '3.75%',
    previous: '3.75%',
  }),
];

test('the Board shows the next release, which opens the calendar', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await backend.pin('EURUSD', 'USDJPY', 'XAUUSD', 'SPX', 'NVDA');
  await backend.send('PUT', '/dev/calendar', LISTINGS);
  await page.goto('/');
  const strip = page.getByRole('button', { name: /Up next: US inflation, 10:26 ET/ });
  await expect(strip).toBeVisible();
  await captureScreen('board-up-next');

  await strip.click();

  await expect(page.getByText('Forecast 3.1%')).toBeVisible();
  await captureScreen('calendar');
});

test('the calendar opens at the present on a busy day', async ({ page, backend, signIn }) => {
  const earlierListings = Array.from({ length: 20 }, (_, index) =>
    createListing(`12T09:${10 + index}`, 'EUR', `Survey ${index}`, 'medium'),
  );
  const laterListings = Array.from({ length: 20 }, (_, index) =>
    createListing(`14T09:${10 + index}`, 'EUR', `Auction ${index}`, 'medium'),
  );
  await signIn('pro');
  await backend.pin('EURUSD');
  await backend.send('PUT', '/dev/calendar', [...LISTINGS, ...earlierListings, ...laterListings]);

  await page.goto('/calendar');

  await expect(page.getByText('CPI y/y')).toBeInViewport();
  await expect(page.getByText('Today · Tue 12 Jan')).toBeInViewport();
});

test("Market Detail lists the market's next releases", async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await backend.send('PUT', '/dev/calendar', LISTINGS);
  await page.goto('/markets/EURUSD');
  const row = page.getByRole('button', { name: /Fed rate decision/ });
  await row.scrollIntoViewIfNeeded();
  await captureScreen('detail-up-next');

  await row.click();

  await expect(page).toHaveURL('/calendar?symbol=EURUSD');
});
