export * from './run';
export * from './travel';
