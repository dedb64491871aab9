export * from './playerStats';
export * from './results';
