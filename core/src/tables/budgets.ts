export const budgetTables = {};
