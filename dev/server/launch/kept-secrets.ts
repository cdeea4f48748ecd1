import { Client } from 'pg';
import { randomSecrets } from '../local-settings.ts';

/**
 * Random at the first run and the same afterwards. They are kept beside the data that they open,
 * so a second clone of the project can still read the first one's tokens and photos.
 */
export async function keptSecrets(outsideDatabaseUrl: string): Promise<Record<string, string>> {
  const client = new Client(outsideDatabaseUrl);
  await client.connect();

  await client.query('create table if not exists secrets (key text primary key, value text)');
  await client.query(
    'insert into secrets select * from json_each_text($1) on conflict do nothing',
    [randomSecrets()],
  );
  const { rows } = await client.query<{ key: string; value: string }>('select * from secrets');
  await client.end();

  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}
