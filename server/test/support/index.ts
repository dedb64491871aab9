export * from './client';
export * from './command';
export * from './databases';
export * from './server';
export * from './socket';
