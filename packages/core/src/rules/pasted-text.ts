/** Characters that draw nothing. NUL is left for the field to refuse, and line breaks and tabs stay. */
const INVISIBLE =
  // eslint-disable-next-line no-control-regex, no-misleading-character-class
  /[\x01-\x08\x0E-\x1F\x7F-\x9F\xAD\u034F\u061C\u115F\u1160\u180E\u200B-\u200F\u202A-\u202E\u2060-\u206F\u3164\uFE00-\uFE0F\uFEFF\uFFA0\uFFF9-\uFFFC\u{E0000}-\u{E007F}]+/gu;
const ODD_SPACE = /[\xA0\u2000-\u200A\u202F\u205F\u2800]/g;

/** Hebrew and Arabic, the scripts of South and Southeast Asia, and Mongolian. */
const SCRIPT_WITH_MARKS = /[\u0590-\u109F\u1780-\u18AF]/;
/** The joiners, word breaks and direction marks that those scripts are written with. */
const SCRIPT_MARKS = /[\u200B-\u200F\u061C\u180E]/g;

/** The invisible characters to keep from a run of them, given the text on each side of it. */
function neededPart(run: string, before: string, after: string) {
  if (SCRIPT_WITH_MARKS.test(before.slice(-1) + after.slice(0, 1))) {
    return run.match(SCRIPT_MARKS)?.join('') ?? '';
  }
  // A selector chooses the form of the symbol before it, and tags spell out a flag such as Scotland's.
  if (after.startsWith('\u20E3')) return /^\uFE0F/.exec(run)?.[0] ?? '';
  if (before === '🏴' && /^[\u{E0020}-\u{E007F}]+$/u.test(run)) return run;
  if (!/[\xA9\xAE\u203C-\uFAFF]$/.test(before)) return '';
  const selector = /^[\uFE00-\uFE0F]/.exec(run)?.[0] ?? '';
  const joinsEmoji = run.includes('\u200D') && /^[\u2190-\u2BFF\uD83C-\uD83E]/.test(after);
  return joinsEmoji ? `${selector}\u200D` : selector;
}

/** Text as it looked to whoever pasted it: trimmed, with plain spaces and no stray marks. */
export function cleanText(pasted: string) {
  const spaced = pasted.replace(ODD_SPACE, ' ').replace(/[\u2010\u2011]/g, '-');
  return spaced
    .replace(INVISIBLE, (run, at: number) => {
      const end = at + run.length;
      return neededPart(run, spaced.slice(Math.max(at - 2, 0), at), spaced.slice(end, end + 1));
    })
    .trim();
}

/** The same for a number, a date, an id or a web address, where no mark is needed and any dash is a hyphen. */
export const cleanCode = (pasted: string) =>
  cleanText(pasted.replace(INVISIBLE, '').replace(/[\u2012-\u2015\u2212\uFE63\uFF0D]/g, '-'));
