export * from './messages';
export * from './routes';
export * from './client';
