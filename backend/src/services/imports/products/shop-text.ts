import { load } from 'cheerio/slim';
import { isDrinkSection } from '../../catalog/drink-sections';

const HAS_HTML = /<\/?[a-z][a-z0-9]*(\s[^<>]*=[^<>]*)?\s*\/?>|<!--|&(#\w+|[a-z]+\d*);/i;
const BLOCKS = 'p, div, br, li, tr, h1, h2, h3, h4, h5, h6, blockquote';

/** The words of a text that may be HTML, with a line for each of its blocks. */
export function htmlToText(text: string) {
  // WooCommerce writes a line break as a backslash and an n.
  const html = text.replaceAll('\\n', '\n');
  if (!HAS_HTML.test(html)) return html;
  const page = load(html);
  page('script, style, head, iframe').remove();
  page(BLOCKS).before('\n').after('\n');
  page('td, th').after(' ');
  return page
    .text()
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\s*\n\s*/g, '\n')
    .trim();
}

/**
 * The last step of the first path, such as "Bakery > Bread". If any path leads through alcoholic
 * drinks, that step is kept, so that the product is still age-restricted.
 */
export function sectionOf(paths: string[]) {
  const steps = paths.map((path) => htmlToText(path).split(/\s*>\s*/));
  const drinks = steps.find((path) => path.some(isDrinkSection));
  return drinks?.slice(drinks.findLastIndex(isDrinkSection)).join(' / ') ?? steps[0]?.at(-1);
}

/** "Men/Hats, Offers" is two paths. */
export const pathsOf = (list = '') =>
  list
    .split(/(?<!\\),/)
    .map((path) => path.replaceAll('\\,', ',').trim())
    .map((path) => (path.includes('>') ? path : path.replace(/(?<=\S)\/(?=\S)/g, '>')))
    .filter(Boolean);

const MEASURE = /^(kg|g|l|lb|oz|litre|liter)$/i;

export function sizeOf(size?: string, unit?: string) {
  if (!unit || (size && /\p{L}/u.test(size))) return size;
  if (size) return `${size} ${unit}`;
  return MEASURE.test(unit) ? `1 ${unit}` : unit;
}

export const shortened = (text: string, longest: number) =>
  text.length > longest ? `${text.slice(0, longest - 1).replace(/\s+\S*$|\p{Cs}$/u, '')}…` : text;
