import type { GameSummary } from '../model/game';
import { gameKey, nameKey } from '../model/names';
import { countMeeting, type HeadToHead, NO_MEETINGS } from './rivalry';

export interface OpponentRecord extends HeadToHead {
  /** Empty for sides that were never named. */
  opponent: string;
}

/** One team's season in one sport. Its `ties` are draws. */
export interface TeamSeason extends HeadToHead {
  key: string;
  groupId: string | null;
  sport: string;
  /** Both are empty when never given. */
  team: string;
  season: string;
  opponents: OpponentRecord[];
}

/** A result that was claimed by live code is seen from the claimed side. */
function ownSideOf({ createdBy, ownSide = 0, placings }: GameSummary): number {
  return createdBy ? ownSide : placings.findIndex(({ claimedBy }) => claimedBy !== undefined);
}

/** From the finished sideline games. Give them newest first: the latest spelling of each name is shown. */
export function teamSeasons(summaries: readonly GameSummary[]): TeamSeason[] {
  const seasons = new Map<string, Omit<TeamSeason, 'opponents'> & { met: Map<string, OpponentRecord> }>();
  for (const summary of summaries) {
    const { status, category, placings, groupId, name: sport, season = '' } = summary;
    if (status !== 'finished' || category !== 'sideline' || placings.length !== 2) continue;
    const side = ownSideOf(summary);
    const [own, other] = [placings[side], placings[1 - side]];
    if (!own?.place || !other?.place) continue;

    const key = JSON.stringify([groupId, gameKey(sport), nameKey(own.label), nameKey(season)]);
    const whole = seasons.get(key) ?? {
      ...NO_MEETINGS,
      key,
      groupId,
      sport,
      team: own.label,
      season,
      met: new Map(),
    };
    seasons.set(key, whole);
    const against = whole.met.get(nameKey(other.label)) ?? { ...NO_MEETINGS, opponent: other.label };
    whole.met.set(nameKey(other.label), against);
    countMeeting(whole, own.place, other.place);
    countMeeting(against, own.place, other.place);
  }
  return [...seasons.values()].map(({ met, ...whole }) => ({ ...whole, opponents: [...met.values()] }));
}
