export * from './addresses';
export * from './pin';
export * from './postal-code';
