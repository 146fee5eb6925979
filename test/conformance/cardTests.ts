import { describe, expect, onTestFinished, test } from 'vitest';
import { countDaysBetween, toCalendarDate } from '../../domain/calendarDate';
import { parseCardNumber } from '../../domain/cardNumber';
import { createCardSystemClient } from '../../server/gateways/cardSystemClient';
import { getCard, getUnknownCardNumber, type ConformanceTarget } from './target';

export function registerCardTests(getTarget: () => ConformanceTarget) {
  describe('configuration and cards', () => {
    test('a wrong API key is refused', async () => {
      const client = createCardSystemClient({ baseUrl: getTarget().baseUrl, apiKey: 'wrong-key' });
      onTestFinished(() => client.close());
      await expect(client.getCards([getTarget().cardNumber])).rejects.toThrow(/status 40[13]/);
    });

    test('the amount limits are in ascending order', async () => {
      const config = await getTarget().cardSystem.getConfig();
      expect(config.minTopUpCents).toBeLessThanOrEqual(config.maxTopUpCents);
      expect(config.maxTopUpCents).toBeLessThanOrEqual(config.maxBalanceCents);
    });

    test('the time zone is an IANA name', async () => {
      const { timeZone } = await getTarget().cardSystem.getConfig();
      expect(() => toCalendarDate(new Date(), timeZone)).not.toThrow();
    });

    test('the number of the test card fits the configured format', async () => {
      const { cardSystem, cardNumber } = getTarget();
      expect(parseCardNumber(cardNumber, await cardSystem.getConfig())).toMatchObject({ ok: true });
    });

    test('the test card is active and physical', async () => {
      expect(await getCard(getTarget())).toMatchObject({ status: 'active', isPhysical: true });
    });

    test('a look-up leaves out an unknown number', async () => {
      const { cardSystem, cardNumber } = getTarget();
      const cards = await cardSystem.getCards([
        await getUnknownCardNumber(getTarget()),
        cardNumber,
      ]);
      expect(cards.map((card) => card.number)).toEqual([cardNumber]);
    });

    test.each(['listTrips', 'listLoads'] as const)('%s returns the newest first', async (name) => {
      const { cardSystem, cardNumber } = getTarget();
      const times = (await cardSystem[name](cardNumber)).map((entry) => Date.parse(entry.at));
      expect(times).toEqual(times.toSorted((first, second) => second - first));
    });

    test('a quote lasts as many days as its product', async ({ skip }) => {
      const { cardSystem, cardNumber } = getTarget();
      const [product] = await cardSystem.listProducts();
      if (!product) return skip('no product is on sale');
      const period = await cardSystem.quotePass(cardNumber, product.id);
      expect(countDaysBetween(period!.startDate, period!.endDate) + 1).toBe(product.durationDays);
    });

    test('an unknown product has no quote', async () => {
      const { cardSystem, cardNumber } = getTarget();
      expect(await cardSystem.quotePass(cardNumber, 'unknown-product')).toBeNull();
    });
  });
}
