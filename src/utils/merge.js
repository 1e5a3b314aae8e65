// Last write wins. These two rules differ only on a tie.

/** Whether `record` from a backup or from storage replaces `current`. */
export const isNewer = (record, current) =>
  current === undefined || record.updatedAt > current.updatedAt;

/** Whether `record` from the server replaces `current`: the server wins a tie. */
export const isNewerOrTied = (record, current) =>
  current === undefined || record.updatedAt >= current.updatedAt;

/** An edit is always newer than `record`, even on a phone with a slow clock. */
export const applyEdit = (record, fields, now) => ({
  ...record,
  ...fields,
  updatedAt: Math.max(now, record.updatedAt + 1),
});
