export * from './gameTypes';
export * from './replay';
export * from './roster';
export * from './seats';
