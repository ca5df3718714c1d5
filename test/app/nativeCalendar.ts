const NATIVE_DATE = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

function requireDates(...dates) {
  if (!dates.every((date) => NATIVE_DATE.test(date))) throw new Error('Date could not be parsed');
}

/** The native half of expo-calendar, following what its Swift and Kotlin sources do. */
export function createNativeCalendar() {
  class ExpoCalendarEvent {
    async update(details) {
      requireDates(details.startDate, details.endDate);
      Object.assign(this, details);
    }
    async delete() {
      native.events = native.events.filter((event) => event !== this);
    }
  }

  class ExpoCalendar {
    async createEvent(details) {
      if (!this.allowsModifications) throw new Error('The calendar is read-only');
      requireDates(details.startDate, details.endDate);
      const stored = { ...details, location: details.location || null, calendarId: this.id };
      native.events.push(Object.assign(new ExpoCalendarEvent(), stored));
      return native.events.at(-1);
    }
  }

  function addCalendar(details) {
    const usual = { id: `made-${native.calendars.length}`, allowsModifications: true };
    native.calendars.push(
      Object.assign(new ExpoCalendar(), usual, { ...details, id: details.id ?? usual.id }),
    );
    return native.calendars.at(-1);
  }

  const native = {
    calendars: [],
    events: [],
    reset(calendars) {
      Object.assign(native, { calendars: [], events: [] });
      calendars.forEach(addCalendar);
    },
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    getCalendarPermissions: async () => ({ status: 'undetermined' }),
    requestCalendarPermissions: async (writeOnly) => ({ status: writeOnly ? 'denied' : 'granted' }),
    getCalendars: async () => native.calendars,
    getDefaultCalendarSync: () => native.calendars.find(({ isPrimary }) => isPrimary),
    createCalendar: async (details) => addCalendar(details),
    async listEvents(ids, from, to) {
      requireDates(from, to);
      const shown = native.calendars.filter(
        ({ id, isVisible }) => ids.includes(id) && isVisible !== false,
      );
      return native.events.filter(
        ({ calendarId, startDate, endDate }) =>
          shown.some(({ id }) => id === calendarId) && endDate >= from && startDate <= to,
      );
    },
  };
  return native;
}
