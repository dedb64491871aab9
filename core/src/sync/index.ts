export * from './device';
export type { Connection } from './syncer';
