export * from './gameTypes';
export * from './occupants';
export * from './replay';
export * from './roster';
export * from './seats';
