import { MINUTE } from '@home-delivery/core';

export function saveJsonFile(name: string, json: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = name;
  link.click();
  // Safari reads the address after the click has returned.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  return Promise.resolve();
}

export const forgetSavedFile = () => undefined;
