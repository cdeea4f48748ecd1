import type { ClientBase, QueryResultRow } from 'pg';

export type Statement<Item, Row> = (client: ClientBase, items: Item[]) => Promise<Row[]>;

/**
 * A named prepared statement that handles a whole batch, which it gets as a JSON array in `$1`.
 * It is sent at once, so statements that are started together share one round trip.
 */
export function bulkStatement<Item, Row extends QueryResultRow = never>(
  name: string,
  text: string,
): Statement<Item, Row> {
  return async (client, items) => {
    if (items.length === 0) return [];

    const { rows } = await client.query<Row>({ name, text, values: [JSON.stringify(items)] });
    return rows;
  };
}

/** The SQL for a `$1` that holds ids. */
export const THE_IDS = 'any(array(select json_array_elements_text($1)::uuid))';
