export const rates = '';
