import { APP_SCHEME } from '@home-delivery/core';
import * as Sentry from '@sentry/react-native';
import { now, setClockBy } from '@/lib/clock';
import { calendarDate, createFormat } from '@/lib/format';
import { setCrashReportAddress } from '@/services/crash-reports';
import { createLocalPushService } from '@/services/push/local-push';
import { reportTo } from '@/services/sentry';
import appConfig from '../app.json';

const DSN = 'https://key@127.0.0.1/1';
const plain = (text) => text.replace(/\s/g, ' ');

it('answers to the scheme that the server sends customers back to', () => {
  expect(appConfig.expo.scheme).toBe(APP_SCHEME);
});

describe('formats', () => {
  const us = createFormat({ country: 'US', currency: 'USD', currencyDigits: 2 }, 'en-US');
  const finland = createFormat({ country: 'FI', currency: 'EUR', currencyDigits: 2 }, 'en-GB');

  it('use miles where people do', () => {
    expect([0, 1.61, 16.05].map(us.distance)).toEqual(['0.1 mi', '1.0 mi', '10 mi']);
    expect([0.64, 14.2].map(finland.distance)).toEqual(['0.6 km', '14 km']);
  });

  it('write amounts with a decimal comma where the device does, and dates in English', () => {
    const germany = createFormat(
      { country: 'DE', currency: 'EUR', currencyDigits: 2 },
      'en-DE',
      'de-DE',
    );
    expect(plain(germany.money(123_450))).toBe('1.234,50 €');
    expect(germany.distance(1.2)).toBe('1,2 km');
    expect(germany.date('2027-03-04T12:00:00Z', 'UTC')).toBe('4 Mar 2027');
  });

  it("tell the day and the time by the store's zone and the server's clock", () => {
    setClockBy('Wed, 06 Jan 2021 23:30:00 GMT');
    const inAnHour = now() + 3_600_000;
    expect(plain(us.dayAndTime(inAnHour, 'America/Chicago'))).toMatch(/^Today, 6:30 PM/);
    expect(finland.day(inAnHour, 'Europe/London')).toBe('Tomorrow');
    expect(calendarDate(inAnHour, 'Europe/Helsinki')).toBe('2021-01-07');
  });

  it("name the store's zone only when the device's clock differs", () => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    expect([us.time(0, timeZone), us.zoneNote(0, timeZone)]).toEqual([us.clock(0), null]);
    const noon = '2027-01-06T12:00:00Z';
    expect(finland.time(noon, 'Australia/Eucla')).toBe('20:45 GMT+8:45');
    expect(us.zoneNote(noon, 'America/Adak')).toBe("Times are the store's (HAST)");
  });

  it("fall back on the device's zone for one that it doesn't know", () => {
    expect(us.time(0, 'Mars/Olympus')).toBe(us.time(0));
  });
});

describe('crash reports', () => {
  it('stay off in tests, even with a DSN', async () => {
    setCrashReportAddress(DSN);
    await Promise.resolve();
    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('carry no coordinates, queries, tokens or what was on screen', () => {
    reportTo(DSN);
    const { beforeSend, ...options } = Sentry.init.mock.lastCall[0];
    expect(options).toMatchObject({ enableNative: false, enableAutoSessionTracking: false });
    const report = beforeSend({
      message: `No route to 60.16952, -24.93545 with Bearer abc or ${'t'.repeat(43)}`,
      request: { url: 'https://shop.test/auth/done?code=secret&state=1' },
      extra: { place: { lat: 60.1, lng: 24.9 }, at: '2027-01-06T10:00:00.123456Z' },
      breadcrumbs: [
        { category: 'fetch', data: { url: '/api/stores?q=insulin&lat=60.1' } },
        { category: 'touch', message: '48 Alder Street' },
      ],
    });

    expect(report).toEqual({
      message: 'No route to [hidden], [hidden] with [hidden] or [hidden]',
      request: { url: 'https://shop.test/auth/done' },
      extra: { place: { lat: '[hidden]', lng: '[hidden]' }, at: '2027-01-06T10:00:00.123456Z' },
      breadcrumbs: [{ category: 'fetch', data: { url: '/api/stores' } }],
    });
  });
});

it('delivers a local push when it is due, unless it was replaced or cancelled', async () => {
  const pushes = createLocalPushService();
  const arrived = [];
  const last = new Promise((resolve) =>
    pushes.onNotification(({ title }) => (title === 'last' ? resolve() : arrived.push(title))),
  );
  // Like the app's own calls, none of these waits for the one before.
  void pushes.show({ id: 'a', title: 'replaced', url: '/' }, 1);
  void pushes.show({ id: 'a', title: 'now', url: '/' });
  void pushes.show({ id: 'b', title: 'cancelled', url: '/' }, 1);
  void pushes.cancel('b');
  void pushes.show({ id: 'c', title: 'last', url: '/' }, 2);

  await last;
  expect(arrived).toEqual(['now']);
});
