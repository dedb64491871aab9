export * from './testGame';
