import { most } from '../tally';
import { isPosting, valueOf, type LedgerItem, type Posting } from './postings';

const keyOf = (posting: Posting): string => `${posting.date} ${valueOf(posting)}`;

/**
 * After the closing balance, some statements list their fees or direct debits a second time.
 * A transfer to a second account in the same file is no repeat, since it goes the other way.
 */
export function dropRecaps(inPrintedOrder: readonly LedgerItem[]): void {
  const stretches = [{ followsEnd: false, postings: [] as Posting[] }];
  for (const item of inPrintedOrder) {
    if (!isPosting(item)) {
      stretches.push({ followsEnd: item.kind === 'closing' || item.kind === 'plain', postings: [] });
    } else if (item.included) stretches.at(-1)?.postings.push(item);
  }

  const booked = new Set<string>();
  for (const [index, { followsEnd, postings }] of stretches.entries()) {
    // Another account would end in a balance of its own, so here a guessed direction need not agree.
    const isLast = index === stretches.length - 1;
    const isRepeat = (posting: Posting): boolean =>
      booked.has(keyOf(posting)) ||
      (isLast && posting.basis === 'guess' && booked.has(keyOf({ ...posting, isOut: !posting.isOut })));
    const isRecap =
      followsEnd && postings.every(({ balance }) => balance === undefined) && most(postings, isRepeat);
    for (const posting of postings) {
      if (isRecap) Object.assign(posting, { doubt: 'repeated', included: false });
      else booked.add(keyOf(posting));
    }
  }
}
