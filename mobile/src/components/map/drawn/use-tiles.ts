import { MINUTE } from '@home-delivery/core';
import { queryOptions, useQueries } from '@tanstack/react-query';
import { z } from 'zod';
import { api } from '@/services/api';
import { persistedStore } from '@/stores/persisted';
import { boxOf, contains, type Tile, type TileAddress, tileSchema, toTile } from './tiles';

const MAX_SAVED_CHARACTERS = 700_000;
const MAX_SAVED_TILES = 80;

/** Newest first. They have a store of their own, so that they never crowd out a pickup pass. */
const useSavedTiles = persistedStore({
  name: 'map',
  keptFor: 'cache',
  schema: z.object({ saved: z.array(z.object({ tile: tileSchema, size: z.number() })) }),
  initial: { saved: [] },
});

const isSame = (a: TileAddress, b: TileAddress) => a.level === b.level && contains(a, b);

function save(tile: Tile) {
  const size = JSON.stringify(tile).length;
  if (tile.shapes.length === 0 || size > MAX_SAVED_CHARACTERS) return;
  let room = MAX_SAVED_CHARACTERS;
  useSavedTiles.setState(({ saved }) => ({
    saved: [{ tile, size }, ...saved.filter((older) => !isSame(older.tile, tile))]
      .slice(0, MAX_SAVED_TILES)
      .filter((each) => (room -= each.size) >= 0),
  }));
}

const tileQuery = (address: TileAddress) =>
  queryOptions({
    queryKey: ['map', address],
    async queryFn() {
      const tile = toTile(address, await api.getMap({ query: { bbox: boxOf(address).join() } }));
      save(tile);
      return tile;
    },
    staleTime: 10 * MINUTE,
  });

const dataOf = (results: { data?: Tile }[]) => results.map(({ data }) => data);

/** The tiles to draw. While one is loading or offline, saved tiles of the same area are used. */
export function useTiles(addresses: TileAddress[]): Tile[] {
  const saved = useSavedTiles((store) => store.saved).map(({ tile }) => tile);
  const fetched = useQueries({ queries: addresses.map(tileQuery), combine: dataOf });
  const tiles = addresses.flatMap(
    (address, index) =>
      fetched[index] ??
      saved.find((tile) => isSame(tile, address)) ??
      saved.filter(
        (tile) =>
          contains(tile, address) || (contains(address, tile) && tile.level - address.level < 3),
      ),
  );
  return [...new Set(tiles)].sort((a, b) => b.level - a.level);
}
