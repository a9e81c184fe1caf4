import type { Locator, Page } from '@playwright/test';

/** Presses `trigger` and returns the popup with the stand-in provider's test accounts. */
export async function openProviderPage(page: Page, trigger: Locator): Promise<Page> {
  const [popup] = await Promise.all([page.waitForEvent('popup'), trigger.click()]);
  return popup;
}

/** Presses `trigger`, then the button `choice` on the provider's page, and waits for it to close. */
export async function submitProviderPage(page: Page, trigger: Locator, choice: string) {
  const popup = await openProviderPage(page, trigger);
  await Promise.all([
    popup.waitForEvent('close'),
    popup.getByRole('button', { name: choice }).click({ noWaitAfter: true }),
  ]);
}

export async function signInWith(page: Page, provider: string, choice: string) {
  const button = page.getByRole('button', { name: `Continue with ${provider}` });
  await submitProviderPage(page, button, choice);
}
