export function useBudgetUpkeep(): void {}
