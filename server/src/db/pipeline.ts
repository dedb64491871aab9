import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { MOST_VALUES } from './prepared';

/** Statements whose answers nothing here reads: not a write's count of rows, nor the rows that a lock took. */
const NEEDS_NO_ANSWER = /^(insert|update|delete) (?!.* returning )|^select pg_notify\(| for update$/s;
const MOST_HELD = 50;

const statementNames = new Map<string, string>();

/** A connection parses and plans a named statement once, which is most of what a short query costs. */
function named(text: string, values: unknown[]): pg.QueryConfig {
  if (values.length === 0 || values.length > MOST_VALUES) return { text, values };
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return { name, text, values };
}

/**
 * In a transaction, holds back what needs no answer and sends it ahead of the next statement that does, so a
 * score takes two round trips. A held statement's failure is thrown there, at the commit if not before.
 */
function pipelined(client: pg.PoolClient): PostgresPoolClient {
  const held: pg.QueryConfig[] = [];
  let isInTransaction = false;

  async function query(text: string, values: unknown[]): Promise<unknown> {
    if (text === 'begin') isInTransaction = true;
    if (text === 'commit' || text === 'rollback') isInTransaction = false;
    // What was never sent needs no taking back.
    if (text === 'rollback' && held.splice(0)[0]?.text === 'begin') return { rows: [] };
    held.push(named(text, values));
    const isSmall = values.length <= MOST_VALUES && held.length < MOST_HELD;
    if (isInTransaction && isSmall && (text === 'begin' || NEEDS_NO_ANSWER.test(text))) return { rows: [] };

    const { stream } = client.connection;
    stream.cork();
    const answers = held.splice(0).map((statement) => client.query(statement));
    stream.uncork();
    return (await Promise.all(answers)).at(-1);
  }
  // Kysely's type also has a form for cursors, which nothing here uses.
  return { query, release: client.release } as PostgresPoolClient;
}

/** Takes a pool in pg's pipeline mode. */
export function withPipelining(pool: pg.Pool): PostgresPool {
  return { connect: async () => pipelined(await pool.connect()), end: () => pool.end() };
}
