import { addHours } from 'date-fns';

import { DEFAULT_NOW, type BackendClient } from './backend-client';

export const getTimeAfter = (hours: number) => addHours(DEFAULT_NOW, hours).toISOString();

type Outcome = { symbol: string; direction: 'bull' | 'bear'; finalPrice: number };

/** Posts one strong read for each outcome at a price of 100, and has it graded 24 hours later. */
export async function gradeReads(backend: BackendClient, outcomes: Outcome[]) {
  for (const { symbol, direction } of outcomes) {
    await backend.setPrice(symbol, 100);
    await backend.addHeadline({ symbol, direction, strength: 70, title: `${symbol} in the news` });
  }
  await backend.setClock(getTimeAfter(24));
  for (const { symbol, finalPrice } of outcomes) await backend.setPrice(symbol, finalPrice);
  await backend.setClock(getTimeAfter(24));
}
