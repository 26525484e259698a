import type { Config } from '@home-delivery/core';
import { getLocales } from 'expo-localization';
import { createFormat, type Format } from '@/lib/format';
import { useConfig } from '@/services/config';

const formats = new WeakMap<Config, Format>();

/** The app's words are English, so dates are too, laid out as the customer's country writes them. */
function localeFor({ country }: Config) {
  const region = getLocales()[0].regionCode ?? '';
  return `en-${/^[A-Z]{2}$/.test(region) ? region : country}`;
}

/** English has no decimal comma, so where the device has one, its own language lays out amounts. */
function digitsLocale() {
  const [{ decimalSeparator, languageTag }] = getLocales();
  return decimalSeparator === ',' ? languageTag : undefined;
}

function formatFor(config: Config) {
  const format = formats.get(config) ?? createFormat(config, localeFor(config), digitsLocale());
  formats.set(config, format);
  return format;
}

/** Money, distances, times and days. One object serves every row of a list. */
export const useFormat = () => formatFor(useConfig());
