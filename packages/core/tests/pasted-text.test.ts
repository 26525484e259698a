import { expect, test } from 'vitest';
import { calendarDay, cleanText, codeText, id, requiredText } from '../src';
import { toE164 } from '../src/rules/phone';

test.each([
  '\u202A+1 (202) 555\u20110123\u202C',
  '\u200E+1\u00A0202\u202F555\u20090123',
  '\u2066202\u2011555\u20110123\u2069',
  '\uFEFF00 1 202\u200B555\u20120123',
  '\u200F٢٠٢\u200E٥٥٥\u200E٠١٢٣',
])('the pasted phone number %j is accepted', (pasted) => {
  expect(toE164(pasted, 'US')).toBe('+12025550123');
});

test('ids, dates and postal codes lose their marks and odd dashes', () => {
  expect(id.parse('\uFEFFsku\u201112\u200B ')).toBe('sku-12');
  expect(calendarDay.parse('\u200E1990\u201305\u201317')).toBe('1990-05-17');
  expect(calendarDay.safeParse('1990-02-30').success).toBe(false);
  expect(codeText(20).parse('\u202A10001\u20131234\u202C')).toBe('10001-1234');
});

test.each(['\u200B', '\u3164', ' \u200D\u200C ', '\u2800\uFE0F', '\u202A\u00AD\u202C', '\u061C'])(
  '%j is no name',
  (name) => {
    expect(requiredText(100).safeParse(name).error?.issues[0]?.message).toBe('Fill this in');
  },
);

test('text loses what can not be seen', () => {
  expect(cleanText('\u202EMa\u00ADya\u200D\u00A0Anne\u2011Marie\u200B')).toBe('Maya Anne-Marie');
});

test.each([
  '👩\u200D👩\u200D👧 👩🏽\u200D🍳 🏳\uFE0F\u200D🌈 🏴\u200D☠\uFE0F 🙂\u200D↔\uFE0F',
  '❤\uFE0F 1\uFE0F\u20E3 ©\uFE0F',
  '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}',
  'علی\u200Cرضا',
  'ශ්\u200Dරී അവന്\u200D',
  'שלום\u200F!',
  '山田\u3000太郎',
  'Ring twice –\n\tthen wait',
])('%j is kept whole', (text) => {
  expect(cleanText(text)).toBe(text);
});
