/** A device calendar in memory. `reply` is what the user chooses when asked for permission. */
export function recordedCalendar() {
  const calendar = {
    status: 'undetermined',
    reply: 'granted',
    entries: [],
    permission: async () => calendar.status,
    requestPermission: async () => (calendar.status = calendar.reply),
    add: async (entry) => void calendar.entries.push({ ...entry }),
    list: async (from, to) =>
      calendar.entries
        .filter(({ startDate, endDate }) => new Date(endDate) >= from && new Date(startDate) <= to)
        .map((entry) => ({
          ...entry,
          update: async (change) => void Object.assign(entry, change),
          remove: async () => void calendar.entries.splice(calendar.entries.indexOf(entry), 1),
        })),
  };
  return calendar;
}
