export * from './moves';
export * from './testGame';
