import { textOf, type Line } from './lines';

/** Drops a lone "2 / 3" from the head or the foot of the second page, where it would pass for a date. */
export const withoutPageNumber = (page: readonly Line[]): Line[] =>
  page.filter((line) => {
    if (line !== page[0] && line !== page.at(-1)) return true;
    const [, number, total] = /^([1-9]\d?) ?\/ ?([1-9]\d?)$/.exec(textOf(line.words)) ?? [];
    return !(Number(number) === line.page + 1 && Number(number) <= Number(total));
  });
