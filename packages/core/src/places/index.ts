export * from './addresses';
export * from './postal-code';
