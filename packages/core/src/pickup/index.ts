export * from './promise';
export * from './run';
export * from './state';
export * from './travel';
