import type { Executor } from './createDatabase';

/** Builds a prepared query once per executor. Building its SQL takes longer than running a lookup by key. */
export function memoizePreparedQuery<Query>(
  buildQuery: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? buildQuery(executor);
    queries.set(executor, query);
    return query;
  };
}
