export interface CalendarEntry {
  title: string;
  startDate: string;
  endDate: string;
  location: string;
  notes: string;
}

export interface WrittenEntry extends CalendarEntry {
  update(entry: CalendarEntry): Promise<void>;
  remove(): Promise<void>;
}

export type CalendarPermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceCalendar {
  permission(): Promise<CalendarPermission>;
  requestPermission(): Promise<CalendarPermission>;
  /** Every entry that overlaps the range and could be changed, whoever wrote it. */
  list(from: Date, to: Date): Promise<WrittenEntry[]>;
  add(entry: CalendarEntry): Promise<void>;
}
