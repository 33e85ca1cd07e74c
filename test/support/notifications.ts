/** A NotificationService that records its calls. `scheduled` holds, by id, what has not been cancelled. */
export function recordNotifications() {
  const scheduled = new Map();
  const calls = [];
  const recorded =
    (name, effect?) =>
    async (...args) => {
      calls.push([name, ...args]);
      return effect?.(...args);
    };
  return {
    calls,
    scheduled,
    texts: () => [...scheduled.values()].map(({ text }) => text),
    schedule: recorded('schedule', (id, date, text) => void scheduled.set(id, { date, text })),
    cancel: recorded('cancel', (id) => void scheduled.delete(id)),
    cancelAll: recorded('cancelAll', () => scheduled.clear()),
    send: recorded('send'),
    requestPermission: recorded('requestPermission', () => true),
    permission: async () => 'granted',
    onOpen: () => () => undefined,
  };
}
