import { writeCsv } from '@fairpenny/core/csv';
import { plusDays } from '@fairpenny/core/dates';
import i18next from 'i18next';
import { describe, expect, it } from 'vitest';
import { expenseDraft } from '../../dev/drafts';
import { readSpending } from '../../frontend/src/features/charts/spending';
import {
  readBiggestExpenses,
  readEntries,
  readMatchTotals,
} from '../../frontend/src/features/ledger/entries';
import { readExportRows } from '../../frontend/src/features/ledger/exportRows';
import { searchTerms } from '../../frontend/src/features/ledger/searchText';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import common from '../../frontend/src/shared/i18n/locales/en/common.json';
import ledger from '../../frontend/src/shared/i18n/locales/en/ledger.json';
import settling from '../../frontend/src/shared/i18n/locales/en/settling.json';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests();
await i18next.init({ lng: 'en', resources: { en: { translation: { common, ledger, settling } } } });

const YEN = { currency: 'JPY', rate: '0.0062', rateKind: 'typed' };

async function newGroup() {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben, 'Chi']);
  const add = (...expenses) =>
    ana.store.edit((edit) =>
      edit.saveAll(
        'expenses',
        expenses.map(([amountMinor, details]) => expenseDraft(group, amountMinor, details)),
      ),
    );
  const [toMemberId, fromMemberId] = group.memberIds;
  const repay = (amountMinor, details?) =>
    recordPayment(ana.store, group, { fromMemberId, toMemberId, amountMinor, ...details });
  const titles = async (filter, device = ana) =>
    (await readEntries(device.store.db, group.id, filter)).map((entry) => entry.description ?? 'payment');
  return { ana, ben, group, add, repay, titles };
}

describe('the list', () => {
  it('pages through expenses and payments, newest first, without a gap or a repeat', async () => {
    const { ana, group, add, repay } = await newGroup();
    await add(
      ...Array.from({ length: 50 }, (_, index) => [100 + index, { date: plusDays('2026-01-01', index % 3) }]),
    );
    await repay(500, { date: '2026-01-02' });

    const paged = [];
    for (
      let page;
      (page = await readEntries(ana.store.db, group.id, {}, { size: 7, last: paged.at(-1) })).length > 0;
    )
      paged.push(...page);
    expect(paged).toHaveLength(51);
    expect(paged).toEqual(await readEntries(ana.store.db, group.id, {}));
    const dates = paged.map((entry) => entry.date);
    expect(dates).toEqual(dates.toSorted().reverse());
  });

  it('follows edits, deletions and restores on every device, and the charts with it', async () => {
    const { ana, ben, group, add, titles } = await newGroup();
    const [taxi, hotel, lunch] = await add(
      [1000, { description: 'Taxi', date: '2026-01-01', categoryId: 'transport' }],
      [9000, { description: 'Hotel', date: '2026-01-02', categoryId: 'lodging' }],
      [3000, { description: 'Lunch', date: '2026-01-03', categoryId: 'dining' }],
    );
    for (const device of [ana, ben]) await device.sync();
    await ben.store.edit(async (edit) => {
      const once = await edit.save('expenses', { ...taxi, date: '2026-02-01', categoryId: 'gifts' });
      await edit.save('expenses', {
        ...once,
        ...expenseDraft(group, 1200, { description: 'Tapas', date: '2026-03-01', categoryId: 'dining' }),
      });
      await edit.remove('expenses', [hotel, lunch]);
    });
    await ben.store.edit((edit) => edit.restore('expenses', [lunch]));
    for (const device of [ben, ana]) await device.sync();

    for (const device of [ana, ben]) {
      expect(await titles({}, device)).toEqual(['Tapas', 'Lunch']);
      expect((await readSpending(device.store.db, group.id, group.memberIds[0], {})).categories).toEqual([
        { categoryId: 'dining', spentMinor: 4200, expenseCount: 2 },
      ]);
    }
    expect(await rowsOf(ana, 'ledgerLines')).toEqual(await rowsOf(ben, 'ledgerLines'));
  });
});

describe('a search', async () => {
  const { add, repay, titles } = await newGroup();
  const words = [
    'Café Über',
    'Phở Đà Nẵng',
    'ΟΔΟΣ Αθηνάς',
    'Ёлка',
    'Hauptstraße',
    'İzmir balık',
    'Łódź',
    'ﾗｰﾒﾝ',
    'قَهْوَة',
    '50% off_x',
  ];
  await add(
    ...words.map((description) => [700, { description }]),
    [1255, { description: 'Bread', note: 'From the MARKET' }],
    [12_000, { description: 'Hotel' }],
    [123_456, { description: 'Rent' }],
    [10_000, { description: 'Sushi', ...YEN }],
  );
  await repay(3300, { note: 'For the tickets' });

  it.each([
    ['uber CAFE', 'Café Über'],
    ['cafe\u0301', 'Café Über'],
    ['pho da nang', 'Phở Đà Nẵng'],
    ['οδός αθηνασ', 'ΟΔΟΣ Αθηνάς'],
    ['елка', 'Ёлка'],
    ['STRASSE', 'Hauptstraße'],
    ['izmir BALIK', 'İzmir balık'],
    ['lodz', 'Łódź'],
    ['ラーメン', 'ﾗｰﾒﾝ'],
    ['قهوة', 'قَهْوَة'],
    ['%', '50% off_x'],
    ['_', '50% off_x'],
    ['market bread', 'Bread'],
    ['12', 'Bread'],
    ['12,5', 'Bread'],
    ['€12.55', 'Bread'],
    ['12,55 €', 'Bread'],
    ['1,234.56', 'Rent'],
    ['1.234,56', 'Rent'],
    ['rent 1\u202f234,56 €', 'Rent'],
    ['¥10,000', 'Sushi'],
    ['¥10 000', 'Sushi'],
    ['10 000 sushi', 'Sushi'],
    ['62', 'Sushi'],
    ['tickets 33', 'payment'],
    ['12.00', undefined],
    ['bread hotel', undefined],
    [`' " \\`, undefined],
  ])('for %s finds %s', async (query, title) => {
    expect(await titles({ terms: searchTerms(query, 'EUR', 'en-GB') })).toEqual(title ? [title] : []);
  });
});

describe('with several payers, a refund, another currency and a payment', async () => {
  const { ana, group, add, repay, titles } = await newGroup();
  const { db } = ana.store;
  const [a, b, c] = group.memberIds;
  const payers = [
    { memberId: a, amountMinor: 6000 },
    { memberId: b, amountMinor: 3000 },
  ];
  const [hotel] = await add(
    [9000, { description: 'Hotel', date: '2026-01-31', categoryId: 'lodging', payers }],
    [
      10_000,
      {
        description: '=Sushi, "omakase"',
        date: '2026-02-01',
        categoryId: 'dining',
        paidBy: b,
        shares: [{ memberId: c, value: '1' }],
        ...YEN,
      },
    ],
    [-1500, { description: 'Ferry refund', date: '2026-02-28', categoryId: 'transport', paidBy: c }],
  );
  await repay(1000, { date: '2026-03-01' });

  it('each filter narrows the list', async () => {
    expect(await titles({ paidBy: a })).toEqual(['Hotel']);
    expect(await titles({ paidFor: a })).toEqual(['payment', 'Ferry refund', 'Hotel']);
    expect(await titles({ category: 'transport' })).toEqual(['Ferry refund']);
    expect(await titles({ from: '2026-02-01', to: '2026-02-28' })).toEqual([
      'Ferry refund',
      '=Sushi, "omakase"',
    ]);
    expect(await titles({ kind: 'payment' })).toEqual(['payment']);
    expect(await titles({ ids: [hotel.id] })).toEqual(['Hotel']);
    expect(await titles({ ids: [] })).toEqual([]);
  });

  it('the matches are totalled without the payments', async () => {
    expect(await readMatchTotals(db, group.id, { paidBy: b })).toMatchObject([
      { kind: 'expense', count: 2, totalMinor: 15_200, paidMinor: 9200 },
      { kind: 'payment', count: 1, totalMinor: 1000 },
    ]);
  });

  it.each([{}, { from: '2026-01-01' }])('the charts add up over %j', async (period) => {
    const spending = await readSpending(db, group.id, a, period);
    expect(spending).toMatchObject({ totalMinor: 13_700, myShareMinor: 2500 });
    expect(spending.categories.map((category) => category.spentMinor)).toEqual([9000, 6200, -1500]);
    expect(Object.fromEntries(spending.payers.map((payer) => [payer.memberId, payer.paidMinor]))).toEqual({
      [a]: 6000,
      [b]: 9200,
      [c]: -1500,
    });
  });

  it('the biggest expenses go by the group’s currency, and are neither refunds nor payments', async () => {
    expect((await readBiggestExpenses(db, group.id, 5)).map((entry) => entry.groupAmountMinor)).toEqual([
      9000, 6200,
    ]);
  });

  it('the export holds every cent, and text stays text', async () => {
    const members = ['Ana', 'Ben', 'Chi'].map((name, index) => ({ name, id: group.memberIds[index] }));
    expect(
      writeCsv(await readExportRows(db, { ...group, members }))
        .trim()
        .split('\r\n'),
    ).toEqual([
      'Date,Type,Description,Category,Amount,Currency,Rate,Amount in EUR,Paid by,Note,Paid: Ana,Share: Ana,Paid: Ben,Share: Ben,Paid: Chi,Share: Chi',
      '2026-01-31,Expense,Hotel,Lodging,90.00,EUR,1,90.00,"Ana, Ben",,60.00,30.00,30.00,30.00,,30.00',
      `2026-02-01,Expense,"'=Sushi, ""omakase""",Eating out,10000,JPY,0.0062,62.00,Ben,,,,62.00,,,62.00`,
      '2026-02-28,Refund,Ferry refund,Transport,-15.00,EUR,1,-15.00,Chi,,,-5.00,,-5.00,-15.00,-5.00',
      '2026-03-01,Payment,Ben paid Ana,,10.00,EUR,1,10.00,Ben,,,10.00,10.00,,,',
    ]);
  });
});
