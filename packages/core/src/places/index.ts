export * from './postal-code';
