const createMarket = (symbol, name, assetClass, desk, aliases = []) => ({
  symbol,
  name,
  assetClass,
  desk,
  aliases,
  pricePrecision: 2,
});

const EURO = createMarket('EURUSD', 'Euro / US dollar', 'fx', 'macro', ['Fiber']);
export const GOLD = createMarket('XAUUSD', 'Gold', 'metals', 'macro');
const DOW = createMarket('DJI', 'Dow Jones 30', 'indices', 'indices', ['US 30']);
export const GOLDMAN = createMarket('GS', 'Goldman Sachs', 'stocks', 'stocks');

export const CATALOG = [EURO, GOLD, DOW, GOLDMAN];
