import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Category, categorySchema } from '@home-delivery/core';
import { paths } from '../../lib/paths';

/* Reads the files in `backend/vocabulary`, whose README describes the format and each trait. */

export const LANGUAGES = ['en', 'fi', 'sv', 'nl', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Which of two things in one name the product is. The higher wins. */
export const STRENGTH = { flavour: 0, ingredient: 1, product: 2 } as const;

export interface Kind {
  /** From 1, so that 0 can stand for none. */
  id: number;
  /** Its first English name. */
  name: string;
  names: Partial<Record<Language, string[]>>;
  parent: Kind | undefined;
  /** Itself, all that it is a kind of, and the needs that it answers. */
  ancestors: Set<Kind>;
  type: 'thing' | 'need' | 'store';
  /** A Fluent Emoji name. */
  picture: string;
  strength: number;
  isBroad: boolean;
  isAisle: boolean;
  hasAudience: boolean;
  hasChildren: boolean;
  /** Too wide for a shopping list to pick one of its kinds. */
  isGroup: boolean;
  /** Not what a list means by its parent. */
  isSpecial: boolean;
  /** The usual weight of one, or 0 if people count it in packs. */
  pieceGrams: number;
  shownBy: string[];
  not: Kind[];
  sells: Kind[];
  /** Every store of this category is, or sells, this kind. */
  category: Category | undefined;
}

export const NEUTRAL_PICTURE = 'shopping-bags';

export const isA = (kind: Kind, other: Kind) => kind.ancestors.has(other);

type Traits = Map<string, string[]>;

const listOf = (text: string, separator: string) =>
  text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);

export function createKind(
  id: number,
  names: Kind['names'],
  parent: Kind | undefined,
  traits: Traits = new Map(),
): Kind {
  const strength = Object.entries(STRENGTH).find(([name]) => traits.has(name))?.[1];
  const kind: Kind = {
    id,
    name: names.en?.[0] ?? '',
    names,
    parent,
    ancestors: new Set(parent?.ancestors),
    type: (['need', 'store'] as const).find((type) => traits.has(type)) ?? parent?.type ?? 'thing',
    picture: traits.get('picture')?.[0] ?? parent?.picture ?? NEUTRAL_PICTURE,
    strength: strength ?? parent?.strength ?? STRENGTH.product,
    isBroad: traits.has('broad') || traits.has('aisle'),
    isAisle: traits.has('aisle'),
    hasAudience: traits.has('audience') || Boolean(parent?.hasAudience),
    hasChildren: false,
    isGroup: ['group', 'broad', 'aisle'].some((trait) => traits.has(trait)),
    isSpecial: traits.has('special'),
    pieceGrams: Number(traits.get('piece')?.[0] ?? parent?.pieceGrams ?? 0),
    shownBy: traits.get('shown-by') ?? [],
    not: [],
    sells: [],
    category: categorySchema.optional().parse(traits.get('category')?.[0]),
  };
  kind.ancestors.add(kind);
  return kind;
}

function readTraits(text: string): Traits {
  return new Map(
    listOf(text, ';').map((trait) => {
      const [name = '', ...value] = trait.split(' ');
      return [name, listOf(value.join(' '), ',')];
    }),
  );
}

function readNames(text: string): Kind['names'] {
  const columns = text.split('|');
  return Object.fromEntries(LANGUAGES.map((code, at) => [code, listOf(columns[at] ?? '', ',')]));
}

function readOutlines(lines: string[]) {
  const traitsOf = new Map<Kind, Traits>();
  const path: Kind[] = [];
  for (const line of lines.filter((each) => each.trim())) {
    const depth = line.search(/\S/) / 2;
    const parent = path[depth - 1];
    if (depth > 0 && !parent) throw new Error(`The vocabulary has a wrong indent: ${line}`);
    const [names = '', traitText = ''] = line.trim().split('::');
    path.length = depth;
    for (const entry of names.startsWith('+') ? listOf(names.slice(1), ';') : [names]) {
      const traits = readTraits(traitText);
      const kind = createKind(traitsOf.size + 1, readNames(entry), parent, traits);
      traitsOf.set(kind, traits);
      path[depth] = kind;
    }
  }
  return traitsOf;
}

/** Resolves the traits that name other kinds, which may come later in the files. */
function linkKinds(traitsOf: Map<Kind, Traits>) {
  const kinds = [...traitsOf.keys()];
  const byName = new Map(kinds.flatMap((kind) => (kind.names.en ?? []).map((en) => [en, kind])));
  const linked = (kind: Kind, trait: string) =>
    (traitsOf.get(kind)?.get(trait) ?? []).map((name) => {
      const other = byName.get(name);
      if (!other) throw new Error(`The vocabulary has no "${name}", which ${kind.name} refers to`);
      return other;
    });
  for (const kind of kinds) {
    // A set's loop also visits what is added on the way.
    for (const ancestor of kind.ancestors) {
      const { parent } = ancestor;
      const others = [...linked(ancestor, 'also'), ...linked(ancestor, 'for')];
      for (const other of parent ? [parent, ...others] : others) kind.ancestors.add(other);
    }
    if (kind.parent) kind.parent.hasChildren = true;
    kind.not = [...(kind.parent?.not ?? []), ...linked(kind, 'not')];
    kind.sells = linked(kind, 'sells');
  }
  return kinds;
}

let builtIn: Kind[] | undefined;

export function builtInKinds(): readonly Kind[] {
  if (builtIn) return builtIn;
  const files = readdirSync(paths.vocabulary).filter((file) => file.endsWith('.txt'));
  const texts = files.sort().map((file) => readFileSync(join(paths.vocabulary, file), 'utf8'));
  return (builtIn = linkKinds(readOutlines(texts.join('\n').split('\n'))));
}
