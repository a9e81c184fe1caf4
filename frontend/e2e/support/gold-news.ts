import { DEFAULT_NOW, type BackendClient } from './backend-client';

export const GOLD_LEAD_TITLE = 'US inflation cools more than expected, lifting rate-cut bets';

const GOLD_NEWS = [
  { time: '02:10', direction: 'bear', strength: 34, title: 'Fed official backs another rate hike' },
  { time: '06:47', direction: 'neutral', strength: 14, title: 'Gold steady before US data' },
  { time: '09:20', direction: 'bull', strength: 24, title: 'Central banks add to gold reserves' },
  { time: '13:31', direction: 'bull', strength: 82, title: GOLD_LEAD_TITLE },
  {
    time: '14:35',
    direction: 'bull',
    strength: 46,
    title: 'Treasury yields slide to six-week low',
  },
] as const;

/** A day of gold news that ends at DEFAULT_NOW on a net of +59, with a strong read at 08:31 ET. */
export async function addGoldNews(backend: BackendClient) {
  for (const [index, { time, ...headline }] of GOLD_NEWS.entries()) {
    await backend.setClock(`2027-01-12T${time}:00Z`);
    await backend.setPrice('XAUUSD', 2664 + 3 * index);
    await backend.addHeadline({ symbol: 'XAUUSD', ...headline });
  }
  await backend.setClock(DEFAULT_NOW);
  await backend.setPrice('XAUUSD', 2684.1);
}
