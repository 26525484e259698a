import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { roundDegrees } from '@home-delivery/core';
import type { World } from './world';

const NUMBERS = [10, 12, 14, 18, 20];
const KM_PER_NUMBER = 0.015;

/** Imports a made-up street that runs north from `km`, with no number 16. Gives its doors by number. */
export async function importDoors(
  server: { data: string; root: string },
  world: World,
  street: string,
  { km = 0, postalCode = '00021', city = 'Alderton' } = {},
) {
  function door(number: number) {
    const { lat, lng } = world.north(km + number * KM_PER_NUMBER);
    return { line: `${number} ${street}`, postalCode, city, lat: roundDegrees(lat), lng };
  }
  const rows = NUMBERS.map((number) =>
    [door(number).lng, door(number).lat, number, street, city, postalCode].join(),
  );
  const file = join(server.data, `${randomUUID()}.csv`);
  await writeFile(file, ['LON,LAT,NUMBER,STREET,CITY,POSTCODE', ...rows].join('\n'));
  const command = ['dist/cli/main.mjs', 'import', 'addresses', file, '--data', server.data];
  const env = { ...process.env, DATABASE_URL: undefined };
  await promisify(execFile)(process.execPath, command, { cwd: server.root, env });
  return door;
}
