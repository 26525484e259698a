import { MINUTE } from '@home-delivery/core';

export function download(name: string, type: string, text: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = name;
  link.click();
  // Safari reads the address after the click has returned.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  return Promise.resolve();
}

export const saveExport = (json: string) =>
  download('home-delivery-data.json', 'application/json', json);
export const saveReceipt = (text: string) => download('receipt.txt', 'text/plain', text);

// In a browser a picture is held in memory, and a download is the customer's own file.
export const deleteCachedFile = () => undefined;
export const deleteCachedFiles = () => undefined;
