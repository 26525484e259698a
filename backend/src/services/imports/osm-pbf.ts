import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmFeature, Position } from './geojson';
import type { Entry } from './importer';
import { openScratchDatabase } from './scratch-database';
import type { Source } from './source';

type Tags = OsmFeature['tags'];
type Member = { type: string; ref: number; role: string };
type OsmObject = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: Member[] }
  | { type?: undefined }
);

export const startsAsPbf = async (source: Source) =>
  (await source.start()).subarray(0, 32).includes('OSMHeader');

const CUT_OFF = 'this .osm.pbf file is cut off or damaged. Download it again.';

/** The parser throws where a stream would emit an error, so it is fed by hand and not by a pipe. */
async function* blocksOf(source: Source): AsyncGenerator<OsmObject[]> {
  const parser = new OSMTransform();
  const read = () => parser.read() as OsmObject[] | null;
  try {
    for await (const chunk of source.bytes()) {
      parser.write(chunk);
      for (let block = read(); block; block = read()) yield block;
    }
    yield* parser.end();
  } catch {
    source.mistakes.stop(CUT_OFF);
  }
}

const isClosed = (refs: number[]) => refs.length > 3 && refs[0] === refs.at(-1);

/** A closed way is an area, unless it is a line that happens to be a loop. */
const isArea = ({ area, highway, waterway, natural }: Tags) =>
  area === 'yes' ||
  !(highway ?? (natural === 'coastline' || (waterway && waterway !== 'riverbank')));

/** Joins ways end to end, and gives those rings that close. */
function ringsOf(ways: number[][]) {
  const rings: number[][] = [];
  for (let ring = ways.pop(); ring;) {
    const end = ring.at(-1);
    const at = isClosed(ring) ? -1 : ways.findIndex((way) => way[0] === end || way.at(-1) === end);
    const [next] = at < 0 ? [] : ways.splice(at, 1);
    if (!next && isClosed(ring)) rings.push(ring);
    ring = next ? ring.concat((next[0] === end ? next : next.reverse()).slice(1)) : ways.pop();
  }
  return rings;
}

function isInside([lng, lat]: Position, ring: Position[]) {
  const crossings = ring.filter(([x, y], index) => {
    const [nextX, nextY] = ring[index + 1] ?? [x, y];
    return y > lat !== nextY > lat && lng < x + ((nextX - x) * (lat - y)) / (nextY - y);
  });
  return crossings.length % 2 === 1;
}

/** Ways name their points by id, and a country has too many of those to keep in memory. */
async function openObjectStore() {
  const db = await openScratchDatabase(`
    CREATE TABLE node (id INTEGER PRIMARY KEY, lng REAL, lat REAL);
    CREATE TABLE way (id INTEGER PRIMARY KEY, refs TEXT);
    CREATE TABLE houseStreet (id TEXT PRIMARY KEY, street TEXT);
    CREATE TABLE waiting (json TEXT)`);
  const addNode = db.prepare('INSERT OR REPLACE INTO node VALUES (?, ?, ?)');
  const addWay = db.prepare('INSERT OR REPLACE INTO way VALUES (?, ?)');
  const addStreet = db.prepare('INSERT OR REPLACE INTO houseStreet VALUES (?, ?)');
  const addWaiting = db.prepare('INSERT INTO waiting VALUES (?)');
  const node = db.prepare<[number], Position>('SELECT lng, lat FROM node WHERE id = ?').raw();
  const way = db.prepare<[number], string>('SELECT refs FROM way WHERE id = ?').pluck();
  const street = db
    .prepare<[string], string>('SELECT street FROM houseStreet WHERE id = ?')
    .pluck();
  return {
    add(object: OsmObject) {
      if (object.type === 'node') addNode.run(object.id, object.lon, object.lat);
      else if (object.type === 'way') addWay.run(object.id, JSON.stringify(object.refs));
      else if (object.type && object.tags?.type === 'associatedStreet' && object.tags.name) {
        for (const { type, ref } of object.members)
          addStreet.run(`${type}${ref}`, object.tags.name);
      }
    },
    wait: (object: OsmObject) => addWaiting.run(JSON.stringify(object)),
    *waiting() {
      for (const json of db.prepare<[], string>('SELECT json FROM waiting').pluck().iterate())
        yield JSON.parse(json) as OsmObject;
    },
    positionOf: (id: number) => node.get(id),
    refsOf: (id: number) => JSON.parse(way.get(id) ?? '[]') as number[],
    /** In some countries a house has no street of its own, and is listed by its street. */
    streetOf: ({ type, id }: OsmObject) => street.get(`${type ?? ''}${id}`),
    close: () => db.close(),
  };
}
type ObjectStore = Awaited<ReturnType<typeof openObjectStore>>;

/** The stretches of a way whose points are in the file. An extract ends at its border. */
function stretchesOf(store: ObjectStore, refs: number[]) {
  const stretches: Position[][] = [[]];
  for (const position of refs.map(store.positionOf)) {
    if (position) stretches.at(-1)?.push(position);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

function polygonsOf(store: ObjectStore, members: Member[]) {
  const rings = (isInner: boolean) =>
    ringsOf(
      members
        .filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner)
        .map(({ ref }) => store.refsOf(ref)),
    ).flatMap((refs) => stretchesOf(store, refs).filter(({ length }) => length === refs.length));
  const holes = rings(true);
  return rings(false).map((outline) => [
    outline,
    ...holes.filter(([corner]) => corner && isInside(corner, outline)),
  ]);
}

/** With the ids that `osmium export -u type_id` gives, so that both kinds of file agree. */
function shapeOf(store: ObjectStore, object: OsmObject): Omit<OsmFeature, 'tags'> | null {
  const { id } = object;
  if (object.type === 'node')
    return { id: `n${id}`, geometry: { type: 'Point', coordinates: [object.lon, object.lat] } };
  if (object.type === 'way') {
    const coordinates = stretchesOf(store, object.refs);
    const isWhole = coordinates[0]?.length === object.refs.length;
    return isWhole && isClosed(object.refs) && isArea(object.tags ?? {})
      ? { id: `a${id * 2}`, geometry: { type: 'Polygon', coordinates } }
      : { id: `w${id}`, geometry: { type: 'MultiLineString', coordinates } };
  }
  if (object.type !== 'relation' || object.tags?.type !== 'multipolygon') return null;
  const coordinates = polygonsOf(store, object.members);
  if (coordinates.length === 0) return null;
  return { id: `a${id * 2 + 1}`, geometry: { type: 'MultiPolygon', coordinates } };
}

/** Reads the wanted objects of a file of any size, as features. */
export async function* readPbf(
  source: Source,
  isWanted: (tags: Tags) => boolean,
): AsyncGenerator<Entry<OsmFeature>> {
  const store = await openObjectStore();
  try {
    let [hasBarePoints, hasWays] = [false, false];
    for await (const block of blocksOf(source)) {
      for (const object of block) {
        hasBarePoints ||= object.type === 'node' && !object.tags;
        hasWays ||= object.type === 'way';
        store.add(object);
        if (object.tags && isWanted(object.tags)) store.wait(object);
      }
    }
    // The format has no end mark. But points without tags are only there for ways, which follow.
    if (hasBarePoints && !hasWays) source.mistakes.stop(CUT_OFF);

    for (const object of store.waiting()) {
      const shape = shapeOf(store, object);
      const tags = object.tags ?? {};
      if (tags['addr:housenumber']) tags['addr:street'] ??= store.streetOf(object);
      if (shape) yield { place: `${object.type} ${object.id}`, item: { ...shape, tags } };
    }
  } finally {
    store.close();
  }
}
