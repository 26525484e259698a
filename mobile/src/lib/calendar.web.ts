import type { CalendarEvent } from './calendar';
import { now } from './clock';
import { download } from './files.web';

const stamp = (at: number) => new Date(at).toISOString().replace(/[-:]|\.\d+/g, '');

const escaped = (text: string) => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

/** A line holds 75 bytes, and a character outside ASCII takes up to four. */
const folded = (line: string) =>
  line.match(/[ -~]/g)?.length === line.length
    ? line.replace(/.{74}(?=.)/g, '$&\r\n ')
    : line.replace(/.{18}(?=.)/gu, '$&\r\n ');

/** An iCalendar file (RFC 5545), which a phone's browser hands to its calendar. */
export function addToCalendar(event: CalendarEvent) {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Home Delivery//Pickup//EN',
    'BEGIN:VEVENT',
    `UID:${event.id}`,
    `DTSTAMP:${stamp(now())}`,
    `DTSTART:${stamp(event.start)}`,
    `DTEND:${stamp(event.end)}`,
    `SUMMARY:${escaped(event.title)}`,
    `LOCATION:${escaped(event.location)}`,
    `DESCRIPTION:${escaped(event.notes)}`,
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escaped(event.title)}`,
    `TRIGGER:-PT${event.alarmMinutesBefore}M`,
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return download('pickup.ics', 'text/calendar', `${lines.map(folded).join('\r\n')}\r\n`);
}
