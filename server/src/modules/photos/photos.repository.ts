import type { Queryable } from '../../database/pool';

export async function insertPhoto(database: Queryable, id: string, image: Buffer): Promise<void> {
  await database.query('INSERT INTO photos (id, image) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    id,
    image,
  ]);
}

export async function findPhoto(database: Queryable, id: string): Promise<Buffer | undefined> {
  const { rows } = await database.query('SELECT image FROM photos WHERE id = $1', [id]);
  return rows[0]?.image;
}
