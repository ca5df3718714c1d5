/** Every row of every table as text, except the rate limits, which refused requests change too. */
export async function readAllRows(server) {
  const tables = await server.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'",
  );
  const selects = tables.map(
    ({ tablename }) => `select '${tablename}' || ${tablename}::text as text from ${tablename}`,
  );
  const rows = await server.query(selects.join(' union all '));
  return new Set(rows.map(({ text }) => text));
}

export const subtractRows = (rows, otherRows) => [...rows].filter((row) => !otherRows.has(row));
