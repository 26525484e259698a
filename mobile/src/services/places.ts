import { type AddressQuery, MINUTE, type Point } from '@home-delivery/core';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { queryClient, SAVED_OFFLINE } from './query-client';

const RARELY_CHANGES = { staleTime: 10 * MINUTE };

/** Every place of a postal code, best first. */
export const postalCodeQuery = (postalCode: string) =>
  queryOptions({
    queryKey: ['geocode', postalCode.trim()],
    queryFn: async () => (await api.geocode({ query: { postalCode, limit: 100 } })).items,
    ...RARELY_CHANGES,
  });

export const findPostalCode = (code: string) => queryClient.query(postalCodeQuery(code));

export const postalPlaceQuery = ({ lat, lng }: Point) =>
  queryOptions({
    queryKey: ['geocode', lat, lng],
    queryFn: async () => (await api.geocode({ query: { lat, lng, limit: 1 } })).items[0] ?? null,
    ...RARELY_CHANGES,
  });

export const findPostalPlaceNear = (point: Point) => queryClient.query(postalPlaceQuery(point));

const MAX_SUGGESTIONS = 5;

type AddressSearch = Pick<AddressQuery, 'q' | 'postalCode' | 'lat' | 'lng'>;

const addressesQuery = (query: AddressSearch & { limit: number }) =>
  queryOptions({
    queryKey: ['geocode', 'addresses', query],
    queryFn: async () => (await api.findAddresses({ query })).items,
    ...RARELY_CHANGES,
  });

/** The addresses that a text may mean, best first. */
export const suggestionsQuery = (search: AddressSearch) =>
  addressesQuery({ ...search, limit: MAX_SUGGESTIONS });

export const findSuggestions = (search: AddressSearch) =>
  queryClient.query(suggestionsQuery(search));

/** Nearest first. */
export const findDoorsNear = ({ lat, lng }: Point) =>
  queryClient.query(addressesQuery({ lat, lng, limit: 30 }));

export const coverageQuery = ({ lat, lng }: Point) =>
  queryOptions({
    queryKey: ['coverage', lat, lng],
    queryFn: ({ signal }) => api.getCoverage({ query: { lat, lng } }, { signal }),
  });

export const mapStartQuery = queryOptions({
  queryKey: ['map-start'],
  queryFn: () => api.getMapStart(),
  ...SAVED_OFFLINE,
});
