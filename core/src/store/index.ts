export type { Storage } from './disk';
export type { GameView } from './gameLog';
export type { GroupView } from './groupLog';
export { personalCopyId, releaseGroup } from './handover';
export * from './library';
export type { LogSync, RefusedEntry } from './log';
export type { Preferences } from './preferences';
export * from './tableActions';
export * from './watchable';
