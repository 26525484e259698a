import { MINUTE } from '@home-delivery/core';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORT_NAME = 'home-delivery-data.json';

/** Where in the app's cache Expo's modules put the pictures that they take, pick and shrink. */
const PHOTO_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

let exportTimer: ReturnType<typeof setTimeout> | undefined;

function deleteExport() {
  clearTimeout(exportTimer);
  remove(new File(Paths.cache, EXPORT_NAME));
}

function remove(entry: File | Directory) {
  try {
    entry.delete();
  } catch {
    // There was none.
  }
}

/** Only the app's own copy is deleted, never a picture in the customer's library. */
export function deleteCachedFile(uri: string) {
  if (uri.startsWith(Paths.cache.uri)) remove(new File(uri));
}

/** For what is left when the app closes, or a session ends, before a file is done with. */
export function deleteCachedFiles() {
  for (const name of PHOTO_FOLDERS) remove(new Directory(Paths.cache, name));
  deleteExport();
}

/** Offers the customer's data to keep: by the share sheet on a phone, as a download in a browser. */
export async function saveExport(json: string) {
  deleteExport();
  const file = new File(Paths.cache, EXPORT_NAME);
  file.create({ overwrite: true });
  file.write(json);
  try {
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  } finally {
    // The app that was picked may read the file after the sheet has closed.
    exportTimer = setTimeout(deleteExport, MINUTE);
  }
}
