import { seatsIn } from '../game/summary';
import type { Group } from '../group/replay';
import type { GameType } from '../model/gameType';
import { hasPartners, playerRange } from '../rules';
import { type Lineup, lineupOfSeats, lineupProblem, withTeamCount } from '../setup/lineup';
import type { NightProgress } from './progress';

/**
 * The table as the night's latest game left it, so that someone who came or went stays that way. Teams made for
 * one game break up after it, unless the next needs them too.
 */
export function tableFor(group: Group, { night, slots }: NightProgress, type: GameType): Lineup {
  const opening = lineupOfSeats(night.seats, group.roster);
  const latest = slots
    .flatMap(({ summary, ...slot }) =>
      summary ? { ...slot, summary, table: lineupOfSeats(seatsIn(summary), group.roster) } : [],
    )
    .filter(({ table }) => table.sitters.length > 0)
    .sort((a, b) => b.summary.playedAt - a.summary.playedAt || b.position - a.position)[0];
  if (!latest) return opening;
  const { table } = latest;
  const areForTheNight = opening.teamCount > 0 && !hasPartners(latest.type);
  const keepsTeams = areForTheNight || hasPartners(type) || latest.type?.id === type.id;
  const singles = withTeamCount(table, 0);
  return keepsTeams || lineupProblem(singles, type.name, playerRange(type)) ? table : singles;
}
