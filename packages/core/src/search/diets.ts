import { type Diet, DIETS, type Product } from '../api/catalog';
import { fold } from './text';

/** How each diet is written, without accents or spaces: in English, Finnish, Swedish, Dutch and German. */
export const DIET_WORDS: Record<Diet, string[]> = {
  vegan: ['vegan', 'vegaani', 'vegaaninen', 'vegansk', 'veganistisch', 'vegane', 'veganer'],
  vegetarian: ['vegetarian', 'vegetaarinen', 'vegetarisk', 'vegetarisch', 'vegetarische'],
  gluten_free: [
    'glutenfree',
    'gluteeniton',
    'glutenfri',
    'glutenfritt',
    'glutenvrij',
    'glutenfrei',
  ],
  lactose_free: ['lactosefree', 'laktoositon', 'laktosfri', 'lactosevrij', 'laktosefrei'],
  halal: ['halal'],
  kosher: ['kosher', 'koosjer', 'koscher'],
};

/** "Not vegan" and "vegan option available" don't say that it is. */
const PATTERNS = DIETS.map((diet) => {
  const words = DIET_WORDS[diet].join('|').replace(/free\b/, '[ -]?free');
  const pattern = `(?<!\\b(?:non|not|ei|ej|niet|nicht)[ -])\\b(?:${words})\\b(?! (?:option|on request|version))`;
  return [diet, new RegExp(pattern)] as const;
});

export function dietsNamedIn(text: string): Diet[] {
  const folded = fold(text);
  return PATTERNS.filter(([, pattern]) => pattern.test(folded)).map(([diet]) => diet);
}

/** What is vegan is vegetarian too. */
export const withImpliedDiets = (diets: Diet[]): Diet[] =>
  diets.includes('vegan') ? [...diets, 'vegetarian'] : diets;

/** A product suits a diet that its store declares, or that its name says. */
export const suitsDiet = (product: Pick<Product, 'name'> & Partial<Product>, diet: Diet) =>
  withImpliedDiets([...(product.diets ?? []), ...dietsNamedIn(product.name)]).includes(diet);
