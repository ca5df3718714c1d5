import { Column, is, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Field = Column | SQL | SQL.Aliased;

/** Formats an instant as the `instant` column type does. */
function toJsonValue(field: Field): Field {
  const isInstant = is(field, Column) && field.getSQLType() === 'timestamp with time zone';
  return isInstant
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : field;
}

export function buildJsonObject<Fields extends Record<string, Field>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const pairs = Object.entries(fields).map(
    ([key, field]) => sql`${sql.raw(`'${key}'`)}, ${toJsonValue(field)}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/**
 * Aggregates rows into one JSON array. Drizzle decodes a result cell by cell, which for a long
 * list costs several times as much as parsing one JSON value.
 */
export function aggregateJsonArray<Fields extends Record<string, Field>>(
  fields: Fields,
  ...orderBy: [Field, ...Field[]]
): SQL<SelectResultFields<Fields>[]> {
  return sql`coalesce(json_agg(${buildJsonObject(fields)} order by ${sql.join(orderBy, sql`, `)}), '[]')`;
}
