export * from './replay';
export * from './roster';
