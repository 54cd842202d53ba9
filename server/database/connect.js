import { userInfo } from 'node:os';

import pg from 'pg';

const { builtins } = pg.types;
const PARSERS = {
  [builtins.DATE]: text => text,
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
};

/** What pg needs to reach a database, with dates left as text and sums read as numbers. */
export const connectionOptions = databaseUrl => {
  const url = new URL(databaseUrl);
  // pg falls back on $USER, which a service or a container may not set.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return {
    connectionString: url.href,
    connectionTimeoutMillis: 10_000,
    application_name: 'kushal',
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    types: { getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format) },
  };
};
