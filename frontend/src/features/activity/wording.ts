import type { Member } from '@fairpenny/core/members';
import type { Row, TableName } from '@fairpenny/core/tables';
import type { Format } from '../../shared/i18n/format';
import type { Navigator } from '../../shared/navigation/useNavigator';

/** For a creation, deletion or restoring, `after` has only the fields of the table's `history.headline`. */
export type Activity<T extends TableName = TableName> = Omit<
  Row<'activities'>,
  'refTable' | 'before' | 'after'
> & {
  refTable: T;
  before: Row<T> | null;
  after: Row<T>;
};

export interface WordingContext {
  format: Format;
  userId: string;
  /** The scope's members, deleted ones included. */
  members: Member[];
  /** The currency of the group or budget. */
  currency: string;
  /** The name of a member, an expense, a category or anything else that an entry refers to by id. */
  nameOf(id: string | null): string;
}

/** How the feed speaks of one table's rows. */
export interface Wording<T extends TableName> {
  /** The row as the object of a sentence, such as “Dinner”. */
  subject(row: Row<T>, context: WordingContext): string;
  amount?(row: Row<T>, context: WordingContext): string;
  /** A whole row's values as text, by label. An edit shows those that differ. */
  fields?(row: Row<T>, context: WordingContext): Record<string, string>;
  /** Replaces "Ana added …" and its like, where there is something better to say. */
  sentence?(activity: Activity<T>, actor: Actor, context: WordingContext): string | undefined;
  /** Set where bringing the row back would not bring back what it stands for. */
  staysDeleted?: true;
  open?(activity: Activity<T>, navigator: Navigator): void;
}

/** Values for a sentence's text. A text may have a variant that ends in `_me`, for the user's own doings. */
export type Actor = { actor: string; context: 'me' | undefined };

export type Wordings = { [T in TableName]?: Wording<T> };
