import { pipeline } from 'node:stream';
import { parser } from 'stream-json';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { latitude, longitude } from '@home-delivery/core';
import { z } from 'zod';
import type { Entry } from './importer';
import { isGarbled, NOT_UTF8 } from './mistakes';
import type { Source } from './source';

const position = z
  .tuple([longitude, latitude], z.number())
  .transform(([lng, lat]): Position => [lng, lat]);
export type Position = [lng: number, lat: number];

const line = z.array(position).min(2);
const polygon = z.array(line).min(1);

const featureSchema = z.object({
  id: z.union([z.string(), z.number().transform(String)]).nullish(),
  geometry: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('Point'), coordinates: position }),
      z.object({ type: z.literal('LineString'), coordinates: line }),
      z.object({ type: z.literal('MultiLineString'), coordinates: z.array(line) }),
      z.object({ type: z.literal('Polygon'), coordinates: polygon }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
      z.object({ type: z.enum(['MultiPoint', 'GeometryCollection']) }),
    ])
    .nullable(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});

export interface OsmFeature {
  id: string | null;
  geometry: z.output<typeof featureSchema>['geometry'];
  tags: Partial<Record<string, string>>;
}

export const startsAsJson = async (source: Source) =>
  (await source.start()).toString().trimStart().startsWith('{');

async function* valuesOf(source: Source) {
  const values: AsyncIterable<{ key: number; value: unknown }> = pipeline(
    source.text(),
    parser.asStream({ streamValues: false }),
    pick.asStream({ filter: 'features' }),
    streamArray.asStream(),
    () => undefined,
  );
  try {
    yield* values;
  } catch (error) {
    const cause = error instanceof Error ? error.message : '';
    source.mistakes.stop(`this is not a whole GeoJSON FeatureCollection in UTF-8 (${cause}).`);
  }
}

/** Reads a FeatureCollection of any size, one feature at a time. */
export async function* readFeatures(source: Source): AsyncGenerator<Entry<OsmFeature>> {
  for await (const { key, value } of valuesOf(source)) {
    const place = `feature ${key + 1}`;
    const { data, error } = featureSchema.safeParse(value);
    if (error) {
      const [{ path, message }] = error.issues as [z.core.$ZodIssue];
      source.mistakes.add([place, ...path.slice(0, 2).map(String)].join(', '), message);
      continue;
    }
    const texts = Object.entries(data.properties ?? {}).flatMap(([tag, text]) =>
      typeof text === 'string' || typeof text === 'number'
        ? [[tag, String(text).trim().normalize()] as const]
        : [],
    );
    const tags: OsmFeature['tags'] = Object.fromEntries(texts);
    if (isGarbled(tags.name ?? '')) source.mistakes.add(`${place}, name`, NOT_UTF8);
    else yield { place, item: { id: data.id ?? null, geometry: data.geometry, tags } };
  }
}
