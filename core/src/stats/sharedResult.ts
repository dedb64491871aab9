import type { Game } from '../game/types';
import { formatNumber, ordinal } from '../model/wording';
import { placingsOf } from '../scorecard/finishing';

export interface SharedResult {
  title: string;
  subtitle: string;
  headline: string;
  lines: { id: string; place: string; name: string; color: string; total: string; isWinner: boolean }[];
}

/** What the picture and the text of a result both say. */
export function sharedResult(game: Game, day: string): SharedResult {
  return {
    title: game.name,
    subtitle: game.winDirection === 'low' ? `${day} · low score wins` : day,
    headline: game.headline,
    lines: placingsOf(game).map(({ id, place, name, color, total }) => ({
      id,
      place: place === null ? '–' : ordinal(place),
      name,
      color,
      total: formatNumber(total),
      isWinner: place === 1,
    })),
  };
}

export function resultText({ title, subtitle, headline, lines }: SharedResult): string {
  const placings = lines.map(({ place, name, total }) => `${place} ${name}: ${total}`);
  return [`${title} · ${subtitle}`, headline, '', ...placings].join('\n');
}
