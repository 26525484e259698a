export * from './filters';
export * from './match';
export * from './ranking';
export * from './text';
