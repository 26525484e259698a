export * from './diets';
export * from './filters';
export * from './match';
export * from './query';
export * from './ranking';
export * from './text';
