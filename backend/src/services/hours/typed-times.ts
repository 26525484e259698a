/** Hour, minutes and half of the day: "9", "9.30", "9:30 p.m.", "9p". */
const TIME = String.raw`(\d{1,2})(?:[:.](\d\d))?(?: ?([ap]\.?m\b\.?|(?<=\d)[ap]\b))?`;
/** Any short word or sign may stand between the two: "-", "to", "bis". */
const RANGE = new RegExp(String.raw`(?<![\d:])${TIME}\s*[^\d\s,;:.]{1,5}\s*${TIME}(?!\d)`, 'gi');

const clock = (hour: number, minutes = '00') => `${String(hour).padStart(2, '0')}:${minutes}`;

const hourOf = (digits: string, half?: string) =>
  half && Number(digits) <= 12
    ? (Number(digits) % 12) + (/p/i.test(half) ? 12 : 0)
    : Number(digits);

const withDigits = (hours: string) =>
  hours.replace(/\b(12 ?)?(noon|midday)\b/gi, '12pm').replace(/\b(12 ?)?midnight\b/gi, '12am');

function timeOf([digits = '', minutes, half]: (string | undefined)[]) {
  const hour = hourOf(digits, half);
  const is24Hour = !half && (digits.startsWith('0') || hour > 12);
  return {
    text: clock(hour, minutes),
    afternoon: clock(hour + 12, minutes),
    hour,
    half,
    is24Hour,
    isOpenToDoubt: !half && !is24Hour,
    isStandard: digits.length === 2 && minutes !== undefined,
  };
}
type Time = ReturnType<typeof timeOf>;

/** The parser wants minutes on both times of a range or on neither, so "9-5pm" is rewritten whole. */
function on24HourClock(typed: string, ...parts: (string | undefined)[]) {
  const times = [timeOf(parts.slice(0, 3)), timeOf(parts.slice(3, 6))];
  return times.some(({ half }) => half) ? times.map(({ text }) => text).join('-') : typed;
}

/** Rewrites what people type and the parser can't read: "5:30pm", "noon", a rule on each line. */
export const inParserSpelling = (hours: string) =>
  withDigits(hours)
    .replace(RANGE, on24HourClock)
    .replace(/\b(public|bank) holidays?\b/gi, 'PH')
    .replace(/(?<=\d|off|closed)\s*\n\s*(?=\p{L})/giu, '; ');

/** The range's other reading, if a time without am or pm could be in the afternoon. */
function otherReading(opens: Time, closes: Time, uses24Hours: boolean) {
  if (closes.text <= opens.text) {
    const isAfter24HourTime = opens.is24Hour && opens.hour > 12;
    const couldBeLater = closes.isOpenToDoubt && closes.afternoon > opens.text;
    return couldBeLater && !isAfter24HourTime ? `${opens.text}-${closes.afternoon}` : null;
  }
  if (opens.half) return closes.isOpenToDoubt ? `${opens.text}-${closes.afternoon}` : null;
  if (!opens.isOpenToDoubt) return null;
  if (closes.half)
    return opens.afternoon < closes.text ? `${opens.afternoon}-${closes.text}` : null;
  if (!closes.isOpenToDoubt || opens.isStandard) return null;
  // Few stores open before six, so "2-5" is ambiguous even beside times on the 24-hour clock.
  if (opens.hour < 6) return `${opens.afternoon}-${closes.afternoon}`;
  return uses24Hours ? null : `${opens.text}-${closes.afternoon}`;
}

/**
 * The first range that could mean two things, such as "9-5". `parsed` is the text in the parser's
 * own spelling, which tells ranges of times from those of dates and weeks, if it has any.
 */
export function ambiguousRange(hours: string, parsed?: string) {
  const ranges = [...withDigits(hours).matchAll(RANGE)]
    .map((match) => {
      const [opens, closes] = [timeOf(match.slice(1, 4)), timeOf(match.slice(4))];
      return { typed: match[0], opens, closes, literal: `${opens.text}-${closes.text}` };
    })
    .filter(({ literal }) => parsed?.includes(literal) ?? true);
  const uses24Hours = ranges.some(({ opens, closes }) => opens.is24Hour || closes.is24Hour);
  for (const { typed, opens, closes, literal } of ranges) {
    const other = otherReading(opens, closes, uses24Hours);
    // "11:00-10:00" is its own literal reading, which only am and pm can then tell apart.
    const plain = opens.isStandard && closes.isStandard ? 'the times with am and pm' : literal;
    if (other) return { typed, readings: [other, plain] };
  }
  return null;
}
