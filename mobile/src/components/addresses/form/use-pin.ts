import {
  type Address,
  type AddressSuggestion,
  type AddressText,
  changesSince,
  distanceKm,
  type GpsPosition,
  isAwayFrom,
  isCoarse,
  isSamePostalCode,
  isSameWording,
  movedByHand,
  nearestOf,
  type Pin,
  type PinSource,
  type Point,
  type PostalPlace,
  roundDegrees,
} from '@home-delivery/core';
import { type RefObject, useRef, useState } from 'react';
import type { MapHandle } from '@/components/map/map-view';
import { ignore } from '@/lib/ignore';
import { useConfig } from '@/services/config';
import { findDoorsNear, findPostalCode, findPostalPlaceNear } from '@/services/places';
import { AREA_ZOOM, DOOR_ZOOM, zoomFor } from '../door-map';
import { useLocate } from '../use-locate';
import { type AddressFormApi, fill, textOf, type TextField, trackTexts } from './values';

/** A door further from the pin than this is offered, but not filled in. */
const AT_DOOR_KM = 0.04;
const isAtDoor = (pin: Point, door: Point) => distanceKm(pin, door) <= AT_DOOR_KM;

/** What the server said of the code in the field. `places` is `null` when it couldn't be asked. */
interface Lookup {
  code: string;
  places: PostalPlace[] | null;
}

const rounded = ({ lat, lng }: Point) => ({ lat: roundDegrees(lat), lng: roundDegrees(lng) });

function pinAt(point: Point, source: PinSource | null, placedFor: AddressText): Pin {
  const placedAt = rounded(point);
  return { ...placedAt, source, placedFor, placedAt };
}

/** Keeps the pin and the text in step, and never overwrites what was typed. */
export function usePin(form: AddressFormApi, map: RefObject<MapHandle | null>, saved?: Address) {
  const { country, addressFormat } = useConfig();
  const [texts] = useState(() => trackTexts(form, Boolean(saved)));
  const [pin, setPin] = useState(saved ? pinAt(saved, saved.pinSource, saved) : null);
  const [lookup, setLookup] = useState<Lookup | null>(null);
  const [position, setPosition] = useState<GpsPosition | null>(null);
  const [doors, setDoors] = useState<AddressSuggestion[]>([]);
  // Answers arrive late, and must be compared with the pin at that time.
  const latest = useRef(pin);
  const following = useRef<Promise<void>>(undefined);

  function put(placed: Pin) {
    latest.current = placed;
    setPin(placed);
    fill(form, 'lat', placed.lat);
    fill(form, 'lng', placed.lng);
  }

  function goTo(placed: Pin) {
    locating.cancel();
    setDoors((shown) => (shown.some((door) => isAtDoor(placed, door)) ? shown : []));
    put(placed);
    map.current?.moveTo(placed, placed.source === 'postal_code' ? AREA_ZOOM : DOOR_ZOOM);
  }

  /** Fills in the text from what is around the pin. `hasLeft`: a fix is far from the last pin. */
  async function followPin(placed: Pin, hasLeft = false) {
    const code = texts.typed('postalCode');
    const isOwn = placed.source === 'gps' || placed.source === 'hand';
    const [near, around, places] = await Promise.all([
      findPostalPlaceNear(placed).catch(ignore),
      isOwn && !isCoarse({ accuracyM: 0, ...placed }) ? findDoorsNear(placed).catch(() => []) : [],
      code ? findPostalCode(code).catch(() => []) : [],
    ]);
    if (latest.current !== placed || texts.typed('postalCode') !== code || near === undefined)
      return;
    setDoors(around);
    if (places.length > 0) setLookup({ code, places });

    const [door] = around;
    const postalCode = [door, near].find((each) => each?.postalCode)?.postalCode ?? '';
    const before = textOf(form);
    const isElsewhere =
      postalCode && before.postalCode
        ? !isSamePostalCode(postalCode, before.postalCode, country)
        : hasLeft;
    const isAtLine = around.some(({ line }) => isSameWording(line, before.line));
    if (placed.source === 'gps' && isElsewhere && !isAtLine) texts.release();

    const found: Record<TextField, string> = {
      line: door && isAtDoor(placed, door) ? door.line : '',
      unit: '',
      postalCode,
      // A typed code decides the city, since the nearest code may be a neighbour's.
      city: [nearestOf(places, placed), door, near].find((each) => each?.city)?.city ?? '',
    };
    const placedFor = { ...placed.placedFor };
    for (const name of addressFormat.fields) {
      if (texts.offer(name, found[name]) && name !== 'unit') placedFor[name] = found[name];
    }
    put({ ...placed, placedFor });
  }

  function follow(hasLeft?: boolean) {
    if (latest.current) following.current = followPin(latest.current, hasLeft);
  }

  const locating = useLocate((found) => {
    const hasLeft = latest.current !== null && isAwayFrom(found, latest.current);
    setPosition(found);
    map.current?.moveTo(found, zoomFor(found));
    put({ ...pinAt(found, 'gps', textOf(form)), accuracyM: found.accuracyM });
    follow(hasLeft);
  });

  const goToPlace = (place: PostalPlace) =>
    goTo(pinAt(place, 'postal_code', { ...textOf(form), line: '', city: '' }));

  async function isInCode(point: Point, code: string) {
    const near = await findPostalPlaceNear(point).catch(ignore);
    return Boolean(near && isSamePostalCode(near.postalCode, code, country));
  }

  /** A pin outlasts a corrected code, but not a new street with it. With `insist`, nor another code. */
  async function outlastsCode(placed: Pin, code: string, insist: boolean) {
    const changes = changesSince(placed, textOf(form), country);
    if (placed.source === 'postal_code') return !changes.postalCode && !insist;
    if (changes.postalCode && changes.line) return false;
    return !insist || isInCode(placed, code);
  }

  /** Names the city of the code in the field, and takes the pin there unless it is better placed. */
  async function lookUp({ insist = false } = {}) {
    const code = textOf(form).postalCode;
    if (!code) return [];
    const places = await findPostalCode(code).catch(() => null);
    const before = latest.current;
    const stays = before !== null && (await outlastsCode(before, code, insist));
    if (textOf(form).postalCode !== code) return [];

    setLookup({ code, places });
    const named = places?.find(({ city }) => city === form.getValues('city'));
    const best = named ?? (stays ? nearestOf(places ?? [], before) : places?.[0]);
    if (best && texts.typed('postalCode')) texts.offer('city', best.city);
    // The city of an earlier code says nothing about this one.
    if (!best && !stays && before?.source === 'postal_code') texts.offer('city', '');
    if (best && !stays && latest.current === before) goToPlace(best);
    return places ?? [];
  }

  /** Takes a suggestion's text. With `keepPin`, the pin stays where the customer has put it. */
  function choose(address: AddressSuggestion, { keepPin = false } = {}) {
    const before = latest.current;
    if (before && !isSameWording(address.line, before.placedFor.line)) texts.release(['unit']);
    if (address.unit) texts.retype('unit', address.unit);
    else texts.offer('unit', '');
    texts.retype('line', address.line);
    for (const name of ['postalCode', 'city'] as const) {
      const isAsked = addressFormat.fields.includes(name);
      if (isAsked && (address[name] || !texts.typed(name))) texts.keep(name, address[name]);
    }
    const text = textOf(form);
    goTo(
      keepPin && before
        ? pinAt(before, before.source, text)
        : pinAt(address, address.precision, text),
    );
    // Imported addresses often lack a code or a city.
    if (!text.postalCode || !text.city) follow();
  }

  return {
    pin,
    position,
    lookup,
    doors,
    locating,
    lookUp,
    choose,
    typed: texts.typed,
    /** The pin, once the text has caught up with it. */
    settled: async () => {
      await following.current;
      return latest.current;
    },
    noteTyped: (name: TextField) => {
      texts.noteTyped(name);
      // A kept city went with the kept code.
      if (name === 'postalCode') texts.release(['city']);
    },
    moveByHand: (point: Point) => {
      locating.cancel();
      put(movedByHand(latest.current, rounded(point), textOf(form)));
      follow();
    },
    /** The customer has looked at the map, and says that the text is at this point. */
    confirm: (point: Point) => goTo(pinAt(point, 'hand', textOf(form))),
    choosePlace: (place: PostalPlace) => {
      texts.keep('city', place.city);
      if (!latest.current || latest.current.source === 'postal_code') goToPlace(place);
    },
    /** Gives up the typed code and city for those of the pin. */
    trustPin: () => {
      texts.giveUp(['postalCode', 'city']);
      follow();
    },
  };
}
export type PinApi = ReturnType<typeof usePin>;
