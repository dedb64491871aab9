export * from './actions';
export * from './playlists';
export * from './progress';
export * from './ranking';
export * from './table';
