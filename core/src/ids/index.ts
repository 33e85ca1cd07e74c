import { parse, v5 } from 'uuid';

const NAMESPACE = parse('6f1c0b1e-52a7-4d0c-9a55-fa129e221100');

/** The id of a row that several devices may each make: the same parts give the same id everywhere. */
export function computedId(...parts: string[]): string {
  return v5(parts.join('/'), NAMESPACE);
}
