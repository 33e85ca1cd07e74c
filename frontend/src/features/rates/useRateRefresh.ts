export function useRateRefresh(): void {}
