export * from './access';
export * from './board';
export * from './replay';
export * from './summary';
export * from './types';
