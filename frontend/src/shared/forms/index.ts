export * from './amount';
export * from './AmountField';
export * from './confirmDiscard';
export * from './CurrencyRow';
export * from './DayRow';
export * from './SubmitButton';
export * from './TextField';
export * from './useForm';
