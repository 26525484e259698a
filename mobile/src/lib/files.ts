import { MINUTE } from '@home-delivery/core';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORTS = {
  data: { name: 'home-delivery-data.json', mimeType: 'application/json', UTI: 'public.json' },
  receipt: { name: 'receipt.txt', mimeType: 'text/plain', UTI: 'public.plain-text' },
};

/** Where in the app's cache Expo's modules put the pictures that they take, pick and shrink. */
const PHOTO_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

let exportTimer: ReturnType<typeof setTimeout> | undefined;

function deleteExport() {
  clearTimeout(exportTimer);
  for (const { name } of Object.values(EXPORTS)) remove(new File(Paths.cache, name));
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

/** Offers a file to keep: by the share sheet on a phone, as a download in a browser. */
async function share({ name, ...type }: typeof EXPORTS.data, text: string) {
  deleteExport();
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  try {
    await shareAsync(file.uri, type);
  } finally {
    // The app that was picked may read the file after the sheet has closed.
    exportTimer = setTimeout(deleteExport, MINUTE);
  }
}

export const saveExport = (json: string) => share(EXPORTS.data, json);
export const saveReceipt = (text: string) => share(EXPORTS.receipt, text);
