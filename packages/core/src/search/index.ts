export * from './filters';
export * from './match';
export * from './text';
