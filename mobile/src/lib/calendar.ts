import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEvent {
  /** Adding an event with the same id again replaces it, where a calendar supports that. */
  id: string;
  title: string;
  location: string;
  notes: string;
  /** Epoch milliseconds. */
  start: number;
  end: number;
  alarmMinutesBefore: number;
}

/** Opens the system's own form, filled in. Only iOS 16 wants a permission for that. */
export async function addToCalendar(event: CalendarEvent) {
  const { title, location, notes, start, end, alarmMinutesBefore } = event;
  if (Platform.OS === 'ios' && parseInt(Platform.Version) < 17) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync({
    title,
    location,
    notes,
    startDate: new Date(start),
    endDate: new Date(end),
    alarms: [{ relativeOffset: -alarmMinutesBefore }],
  });
}
