// Gives jest the phone's JS network stack: expo/fetch + RN's Request/Headers/FormData/AbortController.
// Only the native transport is replaced, by node:http.
const http = require('node:http');
const { SharedObject } = globalThis.expo;

const LOOPBACK = /^(127\.0\.0\.1|localhost)$/;
const native = {};
jest.doMock('expo/src/winter/fetch/ExpoFetchModule', () => ({ ExpoFetchModule: native }));
const replies = new WeakMap();
Object.assign(native, {
  NativeResponse: class extends SharedObject {
    get status() {
      return replies.get(this).status;
    }
    get statusText() {
      return '';
    }
    get url() {
      return replies.get(this).url;
    }
    get redirected() {
      return false;
    }
    get _rawHeaders() {
      return replies.get(this).headers;
    }
    async startStreaming() {
      return new Uint8Array(replies.get(this).body);
    }
    cancelStreaming() {}
    async arrayBuffer() {
      return new Uint8Array(replies.get(this).body).buffer;
    }
    async text() {
      return replies.get(this).body.toString();
    }
  },
  NativeRequest: class extends SharedObject {
    constructor(response) {
      super();
      this.response = response;
    }
    start(url, init, body) {
      return new Promise((resolve, reject) => {
        if (!LOOPBACK.test(new URL(url).hostname)) throw new Error('Tests only talk to loopback');
        if (globalThis.airplaneMode)
          throw new Error('The Internet connection appears to be offline.');
        this.req = http.request(
          url,
          { method: init.method, headers: Object.fromEntries(init.headers), agent: false },
          (res) => {
            const chunks = [];
            res
              .on('data', (c) => chunks.push(c))
              .on('end', () => {
                replies.set(this.response, {
                  url,
                  status: res.statusCode,
                  headers: Object.entries(res.headers),
                  body: Buffer.concat(chunks),
                });
                resolve();
              });
          },
        );
        this.req.on('error', (e) => reject(new Error(e.message))).end(body ?? undefined);
      });
    }
    cancel() {
      this.req?.destroy(new Error('cancelled'));
    }
  },
});

// As much of it as an upload uses.
globalThis.XMLHttpRequest = class {
  status = 0;
  upload = {};
  headers = [];
  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.headers.push([name, value]);
  }
  async send(body) {
    const response = new native.NativeResponse();
    try {
      await new native.NativeRequest(response).start(this.url, this, body);
      this.upload.onprogress({ loaded: body.length });
      Object.assign(this, { status: response.status, responseText: await response.text() });
    } catch {
      // A failure is a status of 0.
    }
    this.onloadend();
  }
};

// Keep this last: requiring whatwg-fetch touches the lazy global fetch, which binds the classes above.
const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
const { Request, Response, Headers } = require('whatwg-fetch');
const FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
Object.assign(globalThis, { AbortController, AbortSignal, Request, Response, Headers, FormData });
require('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
