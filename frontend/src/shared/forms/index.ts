export * from './amount';
export * from './AmountField';
export * from './CurrencyRow';
export * from './DayRow';
export * from './SubmitButton';
export * from './TextField';
export * from './useForm';
export * from './useLeaveGuard';
