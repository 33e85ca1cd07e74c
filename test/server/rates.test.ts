import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { plusDays, today } from '@fairpenny/core/dates';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { readRatesSource } from '../../backend/adapters/ratesSource';
import { refreshRates } from '../../backend/src/rates/load';
import { findRates as findOnServer } from '../../backend/src/rates/queries';
import { fetchRates, fetchRecentRates } from '../../frontend/src/features/rates/fetch';
import { findRates } from '../../frontend/src/features/rates/lookup';
import { serverForTests } from '../support/server';

const ECB = `Date,USD,JPY,BGN,
2026-03-09,1.1,165,N/A,
2026-03-06,1.0585,163.2,N/A,
2026-03-05,1.05,162,N/A,
2025-12-31,1.04,160,1.9558,
`;
let deliver;
const firstFile = new Promise((resolve) => (deliver = resolve));
const server = await serverForTests({
  env: { RATES_SOURCES: 'ecb', LOG_LEVEL: 'silent' },
  adapters: { readRatesSource: () => firstFile },
});
const ana = await server.signUp('Ana');

const ratesOn = (date, base) => ana.api.call({ url: '/rates', params: { date, base } });
const daysAgo = (days) => plusDays(today(), -days);

async function load(ratesSources, read = async (text) => Buffer.from(text)) {
  const log = { warn: vi.fn(), error: vi.fn() };
  await refreshRates({ ...server.services, settings: { ratesSources }, readRatesSource: read, log });
  return log;
}

describe('GET /rates', () => {
  it('waits for the first load', async () => {
    const answer = ratesOn('2026-03-06', 'EUR');
    await ana.sync();
    deliver(Buffer.from(ECB));
    expect(await answer).toEqual([
      { date: '2026-03-06', base: 'EUR', quote: 'JPY', rate: '163.2' },
      { date: '2026-03-06', base: 'EUR', quote: 'USD', rate: '1.0585' },
    ]);
  });

  it("gives a Sunday Friday's rates, crossed through the euro for any base", async () => {
    expect(await ratesOn('2026-03-08', 'USD')).toEqual([
      { date: '2026-03-06', base: 'USD', quote: 'EUR', rate: '0.944733112896' },
      { date: '2026-03-06', base: 'USD', quote: 'JPY', rate: '154.180444025' },
    ]);
  });

  it('looks at most 7 days back, never ahead, and makes up no rate', async () => {
    expect(await ratesOn('2026-01-07', 'BGN')).toHaveLength(3);
    expect(await ratesOn('2026-01-08', 'BGN')).toEqual([]);
    expect(await ratesOn('2026-03-04', 'USD')).toEqual([]);
    expect(await ratesOn('2026-03-06', 'VND')).toEqual([]);
  });

  it('refuses a wrong date or currency, and a caller who is not signed in', async () => {
    await expect(ratesOn('2026-02-30', 'EUR')).rejects.toMatchObject({ code: 'invalid_request' });
    await expect(ratesOn('2026-03-06', 'EURO')).rejects.toMatchObject({ code: 'invalid_request' });
    expect((await fetch(`${server.url}/rates?date=2026-03-06&base=EUR`)).status).toBe(401);
  });
});

describe('loading', () => {
  it('reads files and URLs, goes on past bad ones, and lets the later source correct the earlier', async () => {
    const web = createServer(({ url }, response) =>
      url === '/rates.csv' ? response.end('2026-05-04,EUR,GBP,0.86') : response.writeHead(404).end(),
    ).listen(0, '127.0.0.1');
    await once(web, 'listening');
    onTestFinished(() => void web.close());
    const origin = `http://127.0.0.1:${web.address().port}`;
    const file = join(server.directory, 'rates.csv');
    await writeFile(file, '2026-05-04,EUR,GBP,0.85\n2026-05-04,EUR,CHF,0.95');

    const log = await load(
      [`${origin}/gone?key=secret`, file, `${file}.missing`, `${origin}/rates.csv`],
      readRatesSource,
    );
    expect((await ratesOn('2026-05-04', 'EUR')).map(({ rate }) => rate)).toEqual(['0.95', '0.86']);
    expect(log.error).toHaveBeenCalledTimes(2);
    expect(JSON.stringify(log.error.mock.calls)).not.toContain('secret');
  });

  it('says so when no source is set', async () => {
    expect((await load([])).warn).toHaveBeenCalledWith(expect.stringContaining('RATES_SOURCES is not set'));
  });

  it("does not let one source's newer day make another's rate final", async () => {
    const [found] = await findOnServer(server.services.db, [{ from: 'EUR', to: 'USD', day: '2026-03-10' }]);
    expect(found).toEqual({ rate: '1.1', date: '2026-03-09', estimated: true });
  });
});

describe("a device's cache", () => {
  it('answers as the server does after one request, and asks no more for what is final', async () => {
    const { store, api } = await server.signUp('Ben');
    const call = vi.spyOn(api, 'call');
    const days = Array.from({ length: 90 }, (_, index) => plusDays('2025-12-25', index));
    const needs = days.flatMap((day) => ['EUR', 'JPY', 'USD', 'VND'].map((to) => ({ from: 'USD', to, day })));
    await fetchRates(store, api, needs);
    expect(await findRates(store.db, needs)).toEqual(await findOnServer(server.services.db, needs));

    await fetchRates(store, api, [{ from: 'USD', to: 'JPY', day: '2026-03-08' }]);
    expect(call).toHaveBeenCalledTimes(1);
  });

  it('holds every currency ahead of need, and writes nothing when there is no news', async () => {
    const { store, api } = await server.signUp('Chi');
    await load([`${daysAgo(1)},EUR,THB,40`]);
    await fetchRecentRates(store, api);
    const needs = ['THB', 'USD'].map((to) => ({ from: 'EUR', to, day: daysAgo(1) }));
    expect(await findRates(store.db, needs)).toEqual([
      { rate: '40', date: daysAgo(1), estimated: false },
      { rate: '1.1', date: '2026-03-09', estimated: true },
    ]);

    const committed = vi.fn();
    store.onCommit(committed);
    await fetchRecentRates(store, api);
    expect(committed).not.toHaveBeenCalled();
  });

  it('never takes a gap for days without a publication', async () => {
    const { store, api } = await server.signUp('Dan');
    const need = { from: 'EUR', to: 'KRW', day: daysAgo(99) };
    await load([`${daysAgo(100)},EUR,KRW,1500`]);
    await fetchRecentRates(store, api);
    await load([[99, 60, 1].map((days) => `${daysAgo(days)},EUR,KRW,${1400 + days}`).join('\n')]);
    await fetchRecentRates(store, api);
    expect(await findRates(store.db, [need])).toMatchObject([{ estimated: true }]);

    await fetchRates(store, api, [need]);
    expect(await findRates(store.db, [need])).toEqual([{ rate: '1499', date: need.day, estimated: false }]);
  });
});
