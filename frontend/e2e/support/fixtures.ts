import { test as base, expect } from '@playwright/test';

import { BackendClient, type Plan } from './backend-client';
import { captureScreen } from './capture-screen';
import { startBackend, startWebServer } from './servers';

/** Lines that Chromium itself logs for a refused or failed connection. */
const NETWORK_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

type WorkerFixtures = { apiUrl: string; webUrl: string };

type TestFixtures = {
  /** The console errors and warnings so far. Any left at the end fail the test. */
  consoleProblems: string[];
  backend: BackendClient;
  /** Creates a user and saves its session in the browser. Call `page.goto` afterwards. */
  signIn: (plan?: Plan) => Promise<void>;
  captureScreen: (name: string) => Promise<void>;
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  apiUrl: [
    async ({}, provide) => {
      const server = await startBackend();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  webUrl: [
    async ({}, provide) => {
      const server = await startWebServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ webUrl }, provide) => provide(webUrl),

  backend: [
    async ({ apiUrl }, provide) => {
      const backend = new BackendClient(apiUrl);
      await backend.reset();
      await provide(backend);
    },
    { auto: true },
  ],

  consoleProblems: ({}, provide) => provide([]),

  context: async ({ context, apiUrl, consoleProblems }, provide) => {
    context.on('weberror', (webError) => consoleProblems.push(String(webError.error().stack)));
    context.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !NETWORK_FAILURE_PATTERN.test(message.text()))
        consoleProblems.push(message.text());
    });
    await context.addInitScript((url) => Object.assign(globalThis, { HEFT_API_URL: url }), apiUrl);
    await provide(context);
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },

  signIn: ({ backend, page }, provide) =>
    provide(async (plan = 'free') => {
      const user = await backend.createUser(plan);
      // A static file gives access to the origin's storage without starting the app.
      await page.goto('/metadata.json');
      const credentials = JSON.stringify({ token: backend.token, userId: user.id });
      await page.evaluate((value) => localStorage.setItem('heft.session', value), credentials);
    }),

  captureScreen: ({ page }, provide) => provide((name) => captureScreen(page, name)),
});

export { expect };
