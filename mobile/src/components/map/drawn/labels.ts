import type { MapFeatureKind } from '@home-delivery/core';
import type { Size } from '../shared/types';
import type { HouseNumber, Offset, Shape } from './shapes';

export const LABEL_SIZE = 11;
const LETTER_WIDTH = 6;
const REPEAT_EVERY = 240;
const MIN_GAP = 26;
const MIN_NUMBER_GAP = 20;
const FIRST_NUMBER_ZOOM = 15.9;
/** How far a street may bend, in radians, and still carry a straight name. */
const MAX_BEND = 0.2;

/** In the order in which they get room, with the zoom at which each kind is first named. */
const FIRST_ZOOM: [MapFeatureKind, number][] = [
  ['park', 0],
  ['water', 0],
  ['major', 12],
  ['river', 12],
  ['street', 13.8],
  ['path', 16.5],
];

export interface Label extends Offset {
  kind: MapFeatureKind;
  text: string;
  /** In radians, and never upside down. */
  angle: number;
}

const widthOf = (text: string) => text.length * LETTER_WIDTH;
const distance = (a: Offset, b: Offset) => Math.hypot(b.x - a.x, b.y - a.y);
const bearing = (a: Offset, b: Offset) => Math.atan2(b.y - a.y, b.x - a.x);

/** The nearly straight stretches of a line, as their two ends. */
function stretchesOf(line: Offset[]) {
  const stretches: { from: Offset; to: Offset }[] = [];
  line.forEach((to, index) => {
    const from = line[index - 1];
    if (!from) return;
    const last = stretches.at(-1);
    const goesOn =
      last && Math.cos(bearing(last.from, last.to) - bearing(from, to)) > Math.cos(MAX_BEND);
    if (goesOn) last.to = to;
    else stretches.push({ from, to });
  });
  return stretches;
}

/** Spaced from the line's own start, so that a name stays put while the map moves. */
function alongLine({ kind, lines }: Shape, text: string): Label[] {
  return stretchesOf(lines[0] ?? []).flatMap(({ from, to }) => {
    const length = distance(from, to);
    // A street comes in pieces from corner to corner, so a name may overhang its piece.
    if (length < widthOf(text) * 0.7) return [];
    const count = Math.ceil(length / (REPEAT_EVERY / 2));
    const angle = Math.atan((to.y - from.y) / (to.x - from.x));
    return Array.from({ length: count }, (_, index) => {
      const share = (index + 0.5) / count;
      const [x, y] = [from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share];
      return { kind, text, angle, x, y };
    });
  });
}

function isInside({ x, y }: Offset, ring: Offset[]) {
  const crossings = ring.filter((a, index) => {
    const b = ring[index + 1] ?? a;
    return a.y > y !== b.y > y && x < a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y);
  });
  return crossings.length % 2 === 1;
}

function inArea({ kind, lines, bounds }: Shape, text: string): Label[] {
  const middle = { x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 };
  const fits = bounds.right - bounds.left > widthOf(text) * 0.8 && isInside(middle, lines[0] ?? []);
  return fits ? [{ ...middle, kind, text, angle: 0 }] : [];
}

/** Spots along a label, close enough together to test it against another by distance alone. */
function footprintOf({ x, y, angle, text }: Label): Offset[] {
  const count = Math.ceil(widthOf(text) / MIN_GAP);
  return Array.from({ length: count + 1 }, (_, index) => {
    const along = (index / count - 0.5) * widthOf(text);
    return { x: x + Math.cos(angle) * along, y: y + Math.sin(angle) * along };
  });
}

/** Names that don't touch each other, the more important first. */
export function placeLabels(shapes: Shape[], zoom: number, { width, height }: Size): Label[] {
  const named = shapes.filter(({ name }) => name).sort((a, b) => (a.id < b.id ? -1 : 1));
  const candidates = FIRST_ZOOM.filter(([, first]) => zoom >= first)
    .flatMap(([kind]) => named.filter((shape) => shape.kind === kind))
    .flatMap((shape) =>
      (shape.kind === 'park' || shape.kind === 'water' ? inArea : alongLine)(
        shape,
        shape.name ?? '',
      ),
    )
    .filter(({ x, y }) => Math.abs(x) < width / 2 && Math.abs(y) < height / 2);

  const placed: Label[] = [];
  const taken: Offset[] = [];
  for (const label of candidates) {
    const repeats = (other: Label) =>
      other.text === label.text && distance(other, label) < REPEAT_EVERY;
    if (placed.some(repeats)) continue;
    const footprint = footprintOf(label);
    if (footprint.some((spot) => taken.some((other) => distance(spot, other) < MIN_GAP))) continue;
    placed.push(label);
    taken.push(...footprint);
  }
  return placed;
}

/** Close up, the numbers that have room between the names and each other. */
export function placeNumbers(numbers: HouseNumber[], names: Label[], zoom: number, size: Size) {
  if (zoom < FIRST_NUMBER_ZOOM) return [];
  const taken = names.flatMap(footprintOf);
  return numbers.filter((number) => {
    if (Math.abs(number.x) > size.width / 2 || Math.abs(number.y) > size.height / 2) return false;
    const gap = Math.max(MIN_NUMBER_GAP, widthOf(number.text));
    const hasRoom = taken.every((other) => distance(number, other) >= gap);
    if (hasRoom) taken.push(number);
    return hasRoom;
  });
}
