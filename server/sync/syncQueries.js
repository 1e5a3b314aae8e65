// authorId and photoId have columns, since the server sets and clears them.
const serializeMembers = record =>
  JSON.stringify({...record, authorId: undefined, photoId: undefined}).slice(
    1,
    -1,
  );

const buildColumnArrays = uploads => [
  uploads.map(({record}) => record.id),
  uploads.map(({type}) => type),
  uploads.map(({record}) => record.updatedAt),
  uploads.map(({record}) => record.photoId),
  uploads.map(({record}) => serializeMembers(record)),
];

// The arrays of buildColumnArrays, passed as $3 to $7, as numbered rows.
const UPLOADS_TABLE = `
  unnest($3::uuid[], $4::record_type[], $5::bigint[], $6::uuid[], $7::text[])
  WITH ORDINALITY AS uploads (id, type, updated_at, photo_id, json_members, ordinal)`;

/**
 * Stores each upload that is newer than its stored version, and returns their
 * count, or null if `userId` is no longer a member.
 *
 * The household's row lock makes revisions commit in ascending order,
 * so a cursor never passes a record that is not yet visible.
 */
export const writeRecords = async (
  database,
  {householdId, userId, uploads},
) => {
  const {rows} = await database.query(
    `WITH household AS (
       SELECT revision FROM households
       JOIN household_members ON household_id = households.id
       WHERE households.id = $1 AND user_id = $2
       FOR UPDATE
     ), written AS (
       INSERT INTO records (household_id, id, type, revision, updated_at,
         author_id, photo_id, json_members)
       SELECT $1, id, type, household.revision + ordinal, updated_at,
         CASE WHEN type <> 'cat' THEN $2 END, photo_id, json_members
       FROM household, ${UPLOADS_TABLE}
       ON CONFLICT (id, type, household_id) DO UPDATE SET
         revision = excluded.revision,
         updated_at = excluded.updated_at,
         photo_id = excluded.photo_id,
         json_members = excluded.json_members
       WHERE excluded.updated_at > records.updated_at
       RETURNING revision
     ), raised AS (
       UPDATE households SET revision = (SELECT max(revision) FROM written)
       WHERE id = $1 AND EXISTS (SELECT FROM written)
     )
     SELECT (SELECT count(*) FROM written) FROM household`,
    [householdId, userId, ...buildColumnArrays(uploads)],
  );
  return rows[0]?.count ?? null;
};

/**
 * Returns `{type, json}` for each stored record at or below `cursor` that
 * differs from its upload. No later page would bring it to the phone.
 */
export const readConflicts = async (
  database,
  {householdId, cursor, uploads},
) => {
  const {rows} = await database.query(
    `SELECT type, json FROM ${UPLOADS_TABLE}
     JOIN serialized_records AS stored USING (id, type)
     WHERE household_id = $1 AND revision <= $2
       AND (stored.json_members, stored.photo_id)
         IS DISTINCT FROM (uploads.json_members, uploads.photo_id)`,
    [householdId, cursor, ...buildColumnArrays(uploads)],
  );
  return rows;
};

/**
 * Returns the household's `revision` and, under each record type, the
 * comma-separated JSON of the records in the range, or null if there are none.
 * Returns null if `userId` is no longer a member.
 */
export const readPage = async (
  database,
  {householdId, userId, afterRevision, lastRevision},
) => {
  const {rows} = await database.query(
    `SELECT households.revision, page.*
     FROM households
     JOIN household_members ON household_id = households.id
     CROSS JOIN (
       SELECT
         string_agg(json, ',') FILTER (WHERE type = 'cat') AS cat,
         string_agg(json, ',') FILTER (WHERE type = 'visit') AS visit,
         string_agg(json, ',') FILTER (WHERE type = 'weight') AS weight
       FROM serialized_records
       WHERE household_id = $1 AND revision > $3 AND revision <= $4
     ) AS page
     WHERE households.id = $1 AND user_id = $2`,
    [householdId, userId, afterRevision, lastRevision],
  );
  return rows[0] ?? null;
};

/** Returns the last revision of the gap that follows `afterRevision`. */
export const findGapEnd = async (database, {householdId, afterRevision}) => {
  const {rows} = await database.query(
    `SELECT coalesce(min(revision) - 1, $2) AS revision
     FROM records WHERE household_id = $1 AND revision > $2`,
    [householdId, afterRevision],
  );
  return rows[0].revision;
};
