export const banks = '';
