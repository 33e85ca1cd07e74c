import { AppError } from '../errors';

export type DateOrder = 'DMY' | 'MDY' | 'YMD';
export type DecimalMark = '.' | ',';

/** Column positions, from 0. Give `amount`, or else `moneyOut`, `moneyIn` or both. */
export interface BudgetColumns {
  date: number;
  description: number;
  /** Negative for money out, unless a `sign` column gives the direction. */
  amount?: number;
  moneyOut?: number;
  moneyIn?: number;
  /** Holds words such as "debit" and "credit". */
  sign?: number;
  category?: number;
  currency?: number;
}

/** How a file spells its dates and amounts, for when it does not show that itself. */
export interface Spelling {
  /** The user's locale, with its region, such as "en-GB". */
  locale?: string;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

/** `kind` is also the name of the option that takes the answer. */
export type ImportQuestion =
  | { kind: 'columns'; headers: string[] | null; samples: string[][]; suggested: Partial<BudgetColumns> }
  | { kind: 'dateOrder'; line: number; value: string; choices: Choice<DateOrder>[] }
  | { kind: 'decimalMark'; line: number; value: string; choices: Choice<DecimalMark>[] };

/** An answer, and what it makes of the value in doubt: a day, or plain decimal text. */
export interface Choice<Answer> {
  answer: Answer;
  reading: string;
}

const CODES = {
  columns: 'import_columns_unclear',
  dateOrder: 'import_date_order_unclear',
  decimalMark: 'import_decimal_mark_unclear',
} as const;

/** The file can be read in more than one way. Ask the user, and read it again with the answer. */
export class AmbiguousFileError extends AppError {
  constructor(readonly question: ImportQuestion) {
    super(
      CODES[question.kind],
      question.kind === 'columns' ? undefined : { line: question.line, value: question.value },
    );
  }
}
