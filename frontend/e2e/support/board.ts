import type { Page } from '@playwright/test';

export const getBoardRow = (page: Page, symbol: string) => page.getByTestId(`board-row-${symbol}`);
