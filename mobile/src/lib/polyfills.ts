// React Native's AbortSignal has no throwIfAborted(), which ky calls.
// eslint-disable-next-line @typescript-eslint/no-unnecessary-condition, @typescript-eslint/unbound-method -- the DOM's types say it has
AbortSignal.prototype.throwIfAborted ??= function (this: AbortSignal) {
  if (this.aborted)
    throw this.reason ?? Object.assign(new Error('Aborted'), { name: 'AbortError' });
};
