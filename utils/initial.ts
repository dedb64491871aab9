import { unnamedInitial } from '@game-night/core/live';

// Hermes has no Intl.Segmenter. This takes a flag, or one code point with the accents, skin tones,
// variation selectors, tags and joined emoji that belong to it.
const FIRST_CHARACTER =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;

/** The first character of a name as a reader sees it, in capitals; "?" for a blank name. */
export function initialOf(name: string): string {
  return unnamedInitial(name) ?? FIRST_CHARACTER.exec(name.trim())?.[0].toUpperCase() ?? '?';
}
