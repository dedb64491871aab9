// All that the live page may import. Nothing here loads zod.
export type { Board, BoardRow, Sound } from '../model/game';
export * from '../model/colors';
export { unnamedInitial } from '../model/unnamed';
export * from '../model/wording';
export { byPlace } from '../game/placings';
export * from './channel';
export * from './closeCodes';
export * from './follow';
export * from './links';
