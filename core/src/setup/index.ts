export * from './catalogue';
export * from './customGame';
export * from './lineup';
export * from './settings';
export * from './sides';
