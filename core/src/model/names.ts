const CONTROL_OR_SPACE = /[\p{Cc}\s]+/gu;
const LONE_SURROGATE = /\p{Cs}/gu;
// Latin accents only: in Hindi or Japanese a combining mark makes another letter.
const ACCENTS = /[\u0300-\u036f]/g;
const UNSEEN = /\ufe0f|[\s\u200b-\u200f\u2060]/g;
const PUNCTUATION = /\p{P}/gu;
/** Letters whose accent Unicode does not split off. */
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', ς: 'σ' };

/** A name as it is stored and shown. */
export function cleanName(typed: string): string {
  return typed.replace(LONE_SURROGATE, '').replace(CONTROL_OR_SPACE, ' ').trim().normalize('NFC');
}

/** Equal for names that differ only in case, accents or spaces. */
export function nameKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSEEN, '')
    .replace(/[øłđıßς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Game names also ignore punctuation, so "skipbo" is Skip-Bo. */
export function gameKey(name: string): string {
  const key = nameKey(name);
  return key.replace(/&/g, 'and').replace(PUNCTUATION, '') || key;
}
