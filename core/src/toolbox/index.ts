export * from './calculator';
export * from './countdown';
export * from './counters';
export * from './draws';
