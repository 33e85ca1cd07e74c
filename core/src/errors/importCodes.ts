import type { ErrorEntry } from './codes';

/** Why a file could not be imported. */
export const IMPORT_ERRORS = {
  import_too_large: [413, 'An import is at most {{limit}} MB unpacked.'],
  import_too_long: [413, 'An import has at most {{limit}} rows.'],

  import_empty: [422, 'The file has no rows to import.'],
  import_not_csv: [422, 'The file is not a CSV table. Export or save it as CSV.'],
  import_zip_unreadable: [422, 'The zip file is damaged or locked. Unpack it and choose the CSV file.'],
  import_zip_several: [422, 'The zip file holds several tables. Unpack it and choose one.'],
  import_not_splitwise: [
    422,
    'This is not a Splitwise export. Its columns are date, description, category, cost and currency, then one for each person.',
  ],
  import_not_rates: [
    422,
    'A rates file is a CSV with the columns date, base, quote and rate, or a CSV or zip file of the ECB.',
  ],

  import_columns_unclear: [422, 'It is not clear which columns hold the date, description and amount.'],
  import_date_order_unclear: [422, 'Line {{line}}: the order of day and month in "{{value}}" is not clear.'],
  import_decimal_mark_unclear: [
    422,
    'Line {{line}}: it is not clear whether the mark in "{{value}}" separates decimals or thousands.',
  ],

  import_open_quote: [422, 'Line {{line}}: a quotation mark is opened and not closed.'],
  import_extra_cells: [
    422,
    'Line {{line}} has more cells than the table has columns. Put quotation marks around any value that holds the separator.',
  ],
  import_bad_date: [422, 'Line {{line}}: "{{value}}" cannot be read as a date. Write it like 2026-01-31.'],
  import_no_date: [422, 'Line {{line}} has no date.'],
  import_bad_amount: [422, 'Line {{line}}: "{{value}}" cannot be read as an amount.'],
  import_no_amount: [422, 'Line {{line}} has no amount.'],
  import_too_precise: [422, 'Line {{line}}: "{{value}}" has more decimals than its currency.'],
  import_amount_too_large: [422, 'Line {{line}}: "{{value}}" is more than 1,000,000,000,000 minor units.'],
  import_bad_sign: [422, 'Line {{line}}: "{{value}}" does not say whether money came in or went out.'],
  import_bad_currency: [422, 'Line {{line}}: "{{value}}" is not a known currency code.'],
  import_bad_rate: [422, 'Line {{line}}: "{{value}}" is not an exchange rate.'],
  import_row_unbalanced: [422, 'Line {{line}}: the amounts of the people add up to {{value}}, not to zero.'],
  import_total_differs: [
    422,
    'Line {{line}}: the total for {{name}} is {{value}} {{currency}}, but the rows add up to {{sum}}. Export the file again.',
  ],
} as const satisfies Record<string, ErrorEntry>;
