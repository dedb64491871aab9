import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './schema';

type Value = string | number | null;

/** Longer lists of values are rare, and their statements would crowd the cache. */
export const MOST_VALUES = 16;

/**
 * For the queries that every score runs: building and compiling one costs more than running it, so that is
 * done once, with stand-ins for the values. `build` must therefore pass its values on without looking at them,
 * and bind no others.
 */
export function prepared<Values extends Value[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
): (db: Db, ...values: Values) => Promise<Row[]> {
  const compiledByShape = new Map<string, CompiledQuery<Row>>();
  return async (db, ...values) => {
    if (values.length > MOST_VALUES) return (await db.executeQuery(build(db, ...values))).rows;
    const shape = `${db.getExecutor().adapter.constructor.name} ${values.length}`;
    let compiled = compiledByShape.get(shape);
    if (!compiled) {
      compiled = build(db, ...(values.map((_, position) => String(position)) as Values)).compile();
      compiledByShape.set(shape, compiled);
    }
    const parameters = compiled.parameters.map((position) => values[Number(position)]);
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
