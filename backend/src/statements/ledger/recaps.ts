import { most } from '../tally';
import { isPosting, totalOf, valueOf, type Checkpoint, type LedgerItem, type Posting } from './postings';

const keyOf = (posting: Posting): string => `${posting.date} ${valueOf(posting)}`;

/** The rows from one stated balance to the next. */
interface Stretch {
  start?: Checkpoint;
  postings: Posting[];
}

/** Whether the rows account for the step to the next balance, printed oldest or newest first. */
function bridges({ start, postings }: Stretch, end: Checkpoint | undefined): boolean {
  const total = totalOf(postings);
  return !!start && !!end && [total, -total].includes(end.balance - start.balance);
}

/**
 * After the closing balance, some statements list their fees or direct debits a second time.
 * A transfer to a second account in the same file is no repeat, since it goes the other way.
 */
export function dropRecaps(inPrintedOrder: readonly LedgerItem[]): void {
  const stretches: Stretch[] = [{ postings: [] }];
  for (const item of inPrintedOrder) {
    if (!isPosting(item)) stretches.push({ start: item, postings: [] });
    else if (item.included) stretches.at(-1)?.postings.push(item);
  }

  const booked = new Set<string>();
  for (const [index, stretch] of stretches.entries()) {
    const { start, postings } = stretch;
    const end = stretches[index + 1]?.start;
    // Another account would end in a balance of its own, so without one a guessed direction need not agree.
    const isRepeat = (posting: Posting): boolean =>
      booked.has(keyOf(posting)) ||
      (!end && posting.basis === 'guess' && booked.has(keyOf({ ...posting, isOut: !posting.isOut })));
    const isRecap =
      (start?.kind === 'closing' || start?.kind === 'plain') &&
      !bridges(stretch, end) &&
      postings.every(({ balance }) => balance === undefined) &&
      most(postings, isRepeat);
    for (const posting of postings) {
      if (isRecap) Object.assign(posting, { doubt: 'repeated', included: false });
      else booked.add(keyOf(posting));
    }
  }
}
