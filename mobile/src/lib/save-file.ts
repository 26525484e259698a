import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a JSON file to keep: by the share sheet on a phone, as a download in a browser. */
export async function saveJsonFile(name: string, json: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The app that was picked may read the file long after the sheet closes, so this comes later. */
export function forgetSavedFile(name: string) {
  try {
    new File(Paths.cache, name).delete();
  } catch {
    // There was none.
  }
}
