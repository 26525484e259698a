import { MINUTE } from '@home-delivery/core';

export function saveExport(json: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = 'home-delivery-data.json';
  link.click();
  // Safari reads the address after the click has returned.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  return Promise.resolve();
}

// In a browser a picture is held in memory, and a download is the customer's own file.
export const deleteCachedFile = () => undefined;
export const deleteCachedFiles = () => undefined;
