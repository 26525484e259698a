import { type FileBytes, MINUTE, SECOND } from '@home-delivery/core';

/** Longer than other calls get, since bytes count as sent while they wait in the system's buffer. */
const STALLED_AFTER_MS = 30 * SECOND;

/**
 * Options for a call that sends a file: it goes on for as long as it makes progress. `fetch` can't
 * report an upload's progress, on a phone or over HTTP/1.1, and `XMLHttpRequest` can.
 */
export function withUploadProgress({ bytes }: FileBytes, onProgress: (fraction: number) => void) {
  const send = ({ method, url, headers }: Request) =>
    new Promise<Response>((resolve, reject) => {
      const xhr = new XMLHttpRequest();
      const giveUpSoon = () => setTimeout(() => xhr.abort(), STALLED_AFTER_MS);
      let timer = giveUpSoon();
      xhr.upload.onprogress = ({ loaded }) => {
        clearTimeout(timer);
        timer = giveUpSoon();
        onProgress(loaded / bytes.length);
      };
      xhr.onloadend = () => {
        clearTimeout(timer);
        if (xhr.status === 0) reject(new Error('The upload stopped'));
        else resolve(new Response(xhr.responseText, { status: xhr.status }));
      };
      xhr.open(method, url);
      headers.forEach((value, name) => xhr.setRequestHeader(name, value));
      xhr.send(bytes);
    });
  return { fetch: send as typeof fetch, timeout: 30 * MINUTE };
}
