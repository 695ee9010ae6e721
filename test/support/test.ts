import { test as base, expect } from '@playwright/test';
import { Hand } from './Hand';
import { Phone } from './Phone';

/** Every test also fails on any error in the page, and on any request beyond the app's own origin. */
export const test = base.extend<{
  realTime: boolean;
  hand: Hand;
  phone: Phone;
}>({
  realTime: [false, { option: true }],

  hand: async ({ page, context }, provide) =>
    provide(new Hand(await context.newCDPSession(page))),

  async phone({ page, hand, realTime, baseURL }, provide) {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.stack ?? error.message));
    page.on(
      'console',
      message => message.type() === 'error' && faults.push(message.text()),
    );
    page.on('request', request => {
      if (
        ![`${baseURL}/`, `blob:${baseURL}/`, 'data:'].some(own =>
          request.url().startsWith(own),
        )
      ) {
        faults.push(`Request to ${request.url()}`);
      }
    });
    if (!realTime) {
      await page.clock.install();
    }
    await provide(new Phone(page, hand, realTime));
    expect(faults).toEqual([]);
  },
});

export { expect };
