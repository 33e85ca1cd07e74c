export function useRepeatingExpenses(): void {}
