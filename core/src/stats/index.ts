export * from './playerStats';
export * from './results';
export * from './rivalry';
export * from './standings';
