import { format } from 'date-fns/format';
import Papa from 'papaparse';
import type { GameResult } from '../stats/results';

const FIELDS = ['Game number', 'Date', 'Time', 'Game', 'Player', 'Team', 'Place', 'Total'];
/** Without it Excel reads the file in the system's code page, and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse tries this on strings only, so a negative total stays a number. */
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

/** A spreadsheet that splits on semicolons would start a cell in the middle of a name, quoted or not. */
function defused(name: string): string {
  return name.replace(/;(?=[\s"]*[=+\-@])/g, ";'");
}

/** A row for each player of each game, oldest first and in local time. Give results newest first. */
export function historyCsv(results: readonly GameResult[]): string {
  const data = [...results].reverse().flatMap(({ summary, lines }, index) => {
    const [date, time] = format(summary.playedAt, 'yyyy-MM-dd HH:mm').split(' ');
    return lines.flatMap(({ name, people, place, total }) => {
      const players = people.length > 0 ? people.map((person) => person.name) : [name];
      const team = players.includes(name) ? '' : name;
      return players.map((player) => [
        index + 1,
        date,
        time,
        ...[summary.name, player, team].map(defused),
        place,
        total,
      ]);
    });
  });
  return BYTE_ORDER_MARK + Papa.unparse({ fields: FIELDS, data }, { escapeFormulae: FORMULA_START });
}
