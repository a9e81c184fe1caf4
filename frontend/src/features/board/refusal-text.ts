import { formatList } from '@/lib/list-format';
import type { BoardOperation } from '@/store/board-queue-slice';

export type Refusal = { operation: BoardOperation; reason: string };

const PARTICIPLES = { pin: 'added', unpin: 'removed' };

/** "AAPL and WTI weren't added. Your board is full.", once for each outcome and reason. */
export function describeRefusals(refusals: Refusal[]): string {
  const symbolsByOutcome = new Map<string, string[]>();
  for (const { operation, reason } of refusals) {
    const outcome = `${PARTICIPLES[operation.type]}. ${reason}`;
    const symbols = symbolsByOutcome.get(outcome) ?? [];
    symbolsByOutcome.set(outcome, [...new Set([...symbols, operation.market.symbol])]);
  }
  return [...symbolsByOutcome]
    .map(([outcome, symbols]) => {
      const verb = symbols.length === 1 ? "wasn't" : "weren't";
      return `${formatList(symbols)} ${verb} ${outcome}`;
    })
    .join('\n');
}
