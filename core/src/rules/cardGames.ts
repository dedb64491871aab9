import type { WinDirection } from '../model/fields';
import type { GameType } from '../model/gameType';
import { builtIn } from './builtIn';

function card(name: string, winDirection: WinDirection, settings: Partial<GameType> = {}): GameType {
  return builtIn(name, winDirection, { category: 'card', hasDealer: true, ...settings });
}

const RISING_WILDS = {
  rounds: 11,
  wildsByRound: ['3s', '4s', '5s', '6s', '7s', '8s', '9s', '10s', 'Js', 'Qs', 'Ks'],
  roundCaption: '{} wild',
};

const PARTNERS = { options: { partners: true } };

export const CARD_GAMES: GameType[] = [
  card('Canasta', 'high', { ...PARTNERS, targetScore: 5_000 }),
  card('Cribbage', 'high', { targetScore: 121, endsAtOnce: true }),
  card('Dutch Blitz', 'high', { targetScore: 75, hasDealer: false }),
  card('Euchre', 'high', { ...PARTNERS, targetScore: 10, endsAtOnce: true }),
  card('Five Crowns', 'low', RISING_WILDS),
  card('Flip 7', 'high', { targetScore: 200 }),
  card('Gin Rummy', 'high', { targetScore: 100, endsAtOnce: true }),
  card('Golf', 'low', { rounds: 9, roundCaption: 'hole {}' }),
  card('Hand and Foot', 'high', {
    ...PARTNERS,
    rounds: 4,
    wildsByRound: ['50', '90', '120', '150'],
    roundCaption: 'opening meld {}',
  }),
  card('Hearts', 'low', {
    targetScore: 100,
    wildsByRound: ['left', 'right', 'across', 'hold'],
    roundCaption: 'pass: {}',
  }),
  card('Mexican Train', 'low', {
    rounds: 13,
    hasDealer: false,
    wildsByRound: Array.from({ length: 13 }, (_, round) => String(12 - round)),
    roundCaption: 'engine {}',
  }),
  card('Nertz', 'high', { targetScore: 100, hasDealer: false }),
  card('Rook', 'high', { ...PARTNERS, targetScore: 300 }),
  card('Rummikub', 'high', { hasDealer: false }),
  card('Rummy 500', 'high', { targetScore: 500 }),
  card('Scrabble', 'high', { hasDealer: false }),
  card('Skip-Bo', 'high', { targetScore: 500, endsAtOnce: true }),
  card('Skyjo', 'low', { targetScore: 100, hasDealer: false }),
  card('Spades', 'high', { ...PARTNERS, targetScore: 500 }),
  card('Three Thirteen', 'low', RISING_WILDS),
  card('Uno', 'high', { targetScore: 500, endsAtOnce: true }),
  card('Wizard', 'high', { options: { deck: 60, minPlayers: 3, maxPlayers: 6 }, roundCaption: 'deal {}' }),
];
