import {
  type Address,
  type GpsPosition,
  isSamePostalCode,
  nearestOf,
  type Point,
  type PostalPlace,
  roundDegrees,
} from '@home-delivery/core';
import { type RefObject, useRef, useState } from 'react';
import type { MapHandle } from '@/components/map/map-view';
import { ignore } from '@/lib/ignore';
import { useConfig } from '@/services/config';
import { findPostalCode, findPostalPlaceNear } from '@/services/places';
import { useLocate } from '../use-locate';
import { type AddressFormApi, fill } from './values';

export const DOOR_ZOOM = 16;
export const AREA_ZOOM = 14.7;

/** A pin put down by `code` is only the middle of an area, so anything else may replace it. */
interface Pin extends Point {
  placedBy: 'code' | 'gps' | 'hand';
}

/** What the server said of the code in the field. `places` is `null` when it couldn't be asked. */
interface Lookup {
  code: string;
  places: PostalPlace[] | null;
}

/** Wide enough to show the accuracy circle. */
const zoomFor = ({ accuracyM }: GpsPosition) =>
  Math.min(DOOR_ZOOM, DOOR_ZOOM - Math.log2(accuracyM / 60));

/** Keeps the pin, the postal code and the city in step, and never overwrites what was typed. */
export function usePin(form: AddressFormApi, map: RefObject<MapHandle | null>, saved?: Address) {
  const { country } = useConfig();
  const [pin, setPin] = useState<Pin | null>(saved ? { ...saved, placedBy: 'hand' } : null);
  const [lookup, setLookup] = useState<Lookup | null>(null);
  const [position, setPosition] = useState<GpsPosition | null>(null);
  // Answers arrive late, and must be compared with the state at that time.
  const now = useRef({ pin, typed: { postalCode: Boolean(saved), city: Boolean(saved) } });

  const typedCode = () => (now.current.typed.postalCode ? form.getValues('postalCode').trim() : '');

  function suggest(name: 'postalCode' | 'city', value: string) {
    if (!now.current.typed[name]) fill(form, name, value);
  }

  function put({ lat, lng }: Point, placedBy: Pin['placedBy']) {
    const placed = { lat: roundDegrees(lat), lng: roundDegrees(lng), placedBy };
    now.current.pin = placed;
    setPin(placed);
    fill(form, 'lat', placed.lat);
    fill(form, 'lng', placed.lng);
    return placed;
  }

  /** A typed code decides the city, since the nearest code may be a neighbour's. */
  async function followPin(placed: Pin) {
    const code = typedCode();
    const [near, places = []] = await Promise.all([
      findPostalPlaceNear(placed).catch(ignore),
      code ? findPostalCode(code).catch(ignore) : [],
    ]);
    if (now.current.pin !== placed || typedCode() !== code || near === undefined) return;
    if (places.length > 0) setLookup({ code, places });
    suggest('postalCode', near?.postalCode ?? '');
    suggest('city', (nearestOf(places, placed) ?? near)?.city ?? '');
  }

  const locating = useLocate((found) => {
    setPosition(found);
    map.current?.moveTo(found, zoomFor(found));
    void followPin(put(found, 'gps'));
  });

  function goTo(place: PostalPlace) {
    if (locating.busy) locating.cancel();
    put(place, 'code');
    map.current?.moveTo(place, AREA_ZOOM);
  }

  async function isInCode(point: Point, code: string) {
    const near = await findPostalPlaceNear(point).catch(ignore);
    return Boolean(near && isSamePostalCode(near.postalCode, code, country));
  }

  /** With `insist`, even a pin that was placed with care moves, unless it is in that code already. */
  async function lookUp({ insist = false } = {}) {
    const code = form.getValues('postalCode').trim();
    if (!code) return [];
    const places = await findPostalCode(code).catch(() => null);
    const before = now.current.pin;
    const isCareful = before !== null && before.placedBy !== 'code';
    const stays = isCareful && (!insist || (await isInCode(before, code)));
    if (form.getValues('postalCode').trim() !== code) return [];

    setLookup({ code, places });
    const named = places?.find(({ city }) => city === form.getValues('city'));
    const best = named ?? (stays ? nearestOf(places ?? [], before) : places?.[0]);
    if (best) suggest('city', best.city);
    if (best && !stays && now.current.pin === before) goTo(best);
    return places ?? [];
  }

  return {
    pin,
    position,
    lookup,
    locating,
    lookUp,
    noteTyped: (name: 'postalCode' | 'city', text: string) => {
      now.current.typed[name] = text.trim() !== '';
      // The saved city went with the saved code.
      if (name === 'postalCode' && form.getValues('city') === saved?.city) {
        now.current.typed.city = false;
      }
    },
    moveByHand: (point: Point) => {
      locating.cancel();
      void followPin(put(point, 'hand'));
    },
    choosePlace: (place: PostalPlace) => {
      now.current.typed.city = false;
      fill(form, 'city', place.city);
      if (now.current.pin?.placedBy !== 'hand' && now.current.pin?.placedBy !== 'gps') goTo(place);
    },
    /** Gives up the typed code and city for those of the pin. */
    trustPin: () => {
      now.current.typed = { postalCode: false, city: false };
      if (now.current.pin) void followPin(now.current.pin);
    },
  };
}
export type PinApi = ReturnType<typeof usePin>;
