export * from './gameTypeStats';
export * from './playerStats';
export * from './results';
export * from './rivalry';
export * from './season';
export * from './sharedResult';
export * from './standings';
