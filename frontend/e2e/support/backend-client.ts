/** A Tuesday, 10:14 ET. */
export const DEFAULT_NOW = '2027-01-12T15:14:00Z';

export type Plan = 'free' | 'pro';

type Headline = {
  symbol: string;
  title: string;
  direction: 'bull' | 'bear' | 'neutral';
  strength: number;
  relevance?: number;
};

/** Calls the API and its /dev routes, as the most recently created user. */
export class BackendClient {
  token?: string;

  constructor(readonly url: string) {}

  async send(method: string, path: string, body?: unknown) {
    const response = await fetch(`${this.url}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  reset(now = DEFAULT_NOW) {
    this.token = undefined;
    return this.send('POST', '/dev/reset', { now });
  }

  setClock(now: string) {
    return this.send('PUT', '/dev/clock', { now });
  }

  async createUser(plan: Plan) {
    const { token } = await this.send('POST', '/dev/users', { plan });
    this.token = token;
    return this.send('GET', '/me');
  }

  setPlan(plan: Plan) {
    return this.send('PUT', '/dev/plan', { plan });
  }

  addHeadline(headline: Headline) {
    return this.send('POST', '/dev/headlines', { relevance: 1, ...headline });
  }

  setPrice(symbol: string, price: number) {
    return this.send('POST', '/dev/prices', { symbol, price });
  }

  async listPinnedSymbols(): Promise<string[]> {
    const { entries } = await this.send('GET', '/board');
    return entries.map((entry) => entry.symbol);
  }

  async pin(...symbols: string[]) {
    for (const symbol of symbols) await this.send('PUT', `/board/${symbol}`);
  }
}
