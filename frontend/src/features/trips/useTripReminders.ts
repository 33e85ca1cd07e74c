export function useTripReminders(): void {}
