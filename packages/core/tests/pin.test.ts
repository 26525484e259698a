import { describe, expect, test } from 'vitest';
import { intendedAddress, movedByHand, type Pin, pinDoubt } from '../src';

const north = (km: number) => ({ lat: 60 + km / 111.195, lng: 25 });
const TEXT = { line: 'Mikonkatu 18', postalCode: '00100', city: 'Helsinki' };
const pinBy = (source: Pin['source'], more: Partial<Pin> = {}): Pin => ({
  ...north(0),
  source,
  placedFor: TEXT,
  placedAt: north(0),
  ...more,
});
const doubtOf = (pin: Pin, text = {}, known = {}) =>
  pinDoubt(pin, { ...TEXT, ...text }, { country: 'FI', ...known })?.reason ?? null;

describe('a pin is asked about', () => {
  test.each([
    ['door', null],
    ['gps', null],
    ['hand', null],
    [null, null],
    ['street', 'street'],
    ['postal_code', 'postal_code'],
  ] as const)('by where it came from: %s', (source, reason) => {
    expect(doubtOf(pinBy(source))).toBe(reason);
  });

  test('when it is a rough fix', () => {
    expect(doubtOf(pinBy('gps', { accuracyM: 12 }))).toBeNull();
    expect(doubtOf(pinBy('gps', { accuracyM: 900 }))).toBe('rough_fix');
  });

  test.each([{ line: 'Mikonkatu 20' }, { postalCode: '00530' }, { city: 'Espoo' }])(
    'when the text has changed since: %o',
    (change) => expect(doubtOf(pinBy('door'), change)).toBe('text_changed'),
  );

  test('but not for another spelling, or for a blank that was filled in', () => {
    expect(doubtOf(pinBy('door'), { line: 'mikonkatu  18.', postalCode: 'FI-00100' })).toBeNull();
    expect(doubtOf(pinBy('gps', { placedFor: { ...TEXT, line: '' } }))).toBeNull();
  });

  test('when it is far from its code or from the door that the text names', () => {
    expect(doubtOf(pinBy('hand'), {}, { placesOfCode: [north(6)] })).toBe('far_from_code');
    expect(doubtOf(pinBy('door'), {}, { placesOfCode: [north(6)] })).toBeNull();
    expect(doubtOf(pinBy('gps'), {}, { door: north(0.4) })).toBe('far_from_door');
    expect(doubtOf(pinBy('gps'), {}, { door: north(0.05) })).toBeNull();
  });
});

describe('moving the map', () => {
  const moved = { ...TEXT, line: 'Hämeentie 30' };

  test('a little settles neither a code’s middle nor a new street', () => {
    expect(doubtOf(movedByHand(pinBy('postal_code'), north(0.03), TEXT))).toBe('postal_code');
    expect(doubtOf(movedByHand(pinBy('door'), north(0.03), moved), moved)).toBe('text_changed');
  });

  test('a little settles a guess on the right street, and a rough fix', () => {
    expect(doubtOf(movedByHand(pinBy('street'), north(0.03), TEXT))).toBeNull();
    expect(doubtOf(movedByHand(pinBy('gps', { accuracyM: 90 }), north(0.03), TEXT))).toBeNull();
  });

  test('far, in one step or several, places the pin anew', () => {
    const halfway = movedByHand(pinBy('postal_code'), north(0.1), moved);
    expect(doubtOf(movedByHand(halfway, north(0.2), moved), moved)).toBeNull();
  });
});

describe('a text that was saved without choosing', () => {
  const door = { ...TEXT, ...north(0), unit: '', precision: 'door' as const };
  const namesake = { ...door, ...north(40), postalCode: '04400', city: 'Järvenpää' };
  const certaintyOf = (typed: object, found = [door], pin = null) =>
    intendedAddress({ line: TEXT.line, postalCode: '', city: '', ...typed }, found, pin, 'FI')
      ?.isCertain;

  test('is taken for the door that it spells out', () => {
    expect(certaintyOf({ line: 'mikonkatu 18 a 5' }, [{ ...door, unit: 'a 5' }])).toBe(true);
    expect(certaintyOf({ line: 'Mikonkatu 18, 00100 Helsinki, Finland' }, [door, namesake])).toBe(
      true,
    );
  });

  test.each([
    { line: 'Mikonkatu 1' },
    { line: 'Mikonktu 18' },
    { line: 'Pohjoinen Mikonkatu 18' },
    { postalCode: '00530' },
  ])('is asked about when it differs: %o', (typed) => expect(certaintyOf(typed)).toBe(false));

  test('may shorten the kind of street, but not its name', () => {
    const found = [{ ...door, line: '5 Oakley Boulevard' }];
    expect(certaintyOf({ line: '5 Oakley Blvd.' }, found)).toBe(true);
    expect(certaintyOf({ line: '5 Oakley Rd' }, found)).toBe(false);
    expect(certaintyOf({ line: '5 Oak Boulevard' }, found)).toBe(false);
  });

  test('is asked about when two towns have it', () => {
    expect(certaintyOf({}, [door, namesake])).toBe(false);
  });

  test('is not taken for a door in another town', () => {
    expect(certaintyOf({ city: 'Oulu' })).toBeUndefined();
    expect(certaintyOf({}, [door], north(500))).toBeUndefined();
  });
});
