export const LIMITS = {
  nameLength: 80,
  houseRulesLength: 20_000,
  columns: 64,
  rounds: 1_000,
  score: 9_999_999,
  logEntries: 50_000,
  batchEntries: 1_000,
  bodyBytes: 1_048_576,
  socketMessageBytes: 131_072,
  players: 500,
  playlists: 100,
  playlistGames: 100,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  /** The start of 2200. Bounding stamps leaves room for a later correction to outrank any entry. */
  stamp: 7_258_118_400_000,
} as const;
