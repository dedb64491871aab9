// Hermes has no Intl.Segmenter. This takes a flag, or one code point with the accents, skin tones,
// variation selectors, tags and joined emoji that belong to it.
const FIRST_CHARACTER =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;

// Unnamed columns share their first letter, so their number tells them apart.
const UNNAMED = /^(?:(C)olumn|(T)eam) (\d{1,2})$/;

/** The first character of a name as a reader sees it, in capitals; "?" for a blank name. */
export function initialOf(name: string): string {
  return UNNAMED.exec(name)?.slice(1).join('') ?? FIRST_CHARACTER.exec(name.trim())?.[0].toUpperCase() ?? '?';
}
