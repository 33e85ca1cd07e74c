import { expect, it } from 'vitest';
import { netsByCurrency } from './overall';

const group = (currency: string, balanceMinor: number) => ({ currency, me: { balanceMinor } });

it('nets groups of one currency and keeps currencies apart', () => {
  expect(netsByCurrency([group('JPY', -3000), group('EUR', 5000), group('EUR', -2000)])).toEqual([
    { currency: 'EUR', amountMinor: 3000 },
    { currency: 'JPY', amountMinor: -3000 },
  ]);
});

it('leaves out a currency in which the user comes out even', () => {
  expect(netsByCurrency([group('EUR', 700), group('EUR', -700), group('USD', 0)])).toEqual([]);
});
