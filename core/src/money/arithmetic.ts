import { Decimal, type DecimalValue } from './decimal';

/** Kept as a fraction until the end, so that `10/3*3` is exactly 10. */
type Fraction = readonly [numerator: bigint, denominator: bigint];
type Operation = (left: Fraction, right: Fraction) => Fraction | null;

/** Takes what it reads off the front of the tokens. */
type Reader = (tokens: string[]) => Fraction | null;

const SUMS = new Map<string | undefined, Operation>([
  ['+', ([a, b], [c, d]) => [a * d + c * b, b * d]],
  ['-', ([a, b], [c, d]) => [a * d - c * b, b * d]],
]);

const PRODUCTS = new Map<string | undefined, Operation>([
  ['*', ([a, b], [c, d]) => [a * c, b * d]],
  ['/', ([a, b], [c, d]) => (c === 0n ? null : [a * d, b * c])],
]);

export const isProductOperator = (token: string | undefined): boolean => PRODUCTS.has(token);

function readOperand(tokens: string[]): Fraction | null {
  const token = tokens.shift() ?? '';
  if (token === '(') {
    const inner = readSum(tokens);
    return tokens.shift() === ')' ? inner : null;
  }
  const [, whole, fraction = ''] = /^(\d+)(?:\.(\d+))?$/.exec(token) ?? [];
  return whole ? [BigInt(whole + fraction), BigInt('1' + '0'.repeat(fraction.length))] : null;
}

function readChain(tokens: string[], operations: typeof SUMS, readLink: Reader): Fraction | null {
  let result = readLink(tokens);
  while (result) {
    const operation = operations.get(tokens[0]);
    if (!operation) break;
    tokens.shift();
    const next = readLink(tokens);
    result = next && operation(result, next);
  }
  return result;
}

function readProduct(tokens: string[]): Fraction | null {
  return readChain(tokens, PRODUCTS, readOperand);
}

function readSum(tokens: string[]): Fraction | null {
  // Only a sum may open with a sign: `5--3` is more likely a slip of the thumb than 8.
  if (SUMS.has(tokens[0])) tokens.unshift('0');
  return readChain(tokens, SUMS, readProduct);
}

/** Works out decimal texts joined by `+ - * /` and brackets. Null if malformed or dividing by zero. */
export function calculate(tokens: readonly string[]): DecimalValue | null {
  const unread = [...tokens];
  const result = readSum(unread);
  return result && unread.length === 0 ? Decimal(String(result[0])).div(String(result[1])) : null;
}
