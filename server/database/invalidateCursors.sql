-- Run once after restoring a backup, before any server starts.
--
-- Phones hold cursors that the restored database would issue again for other
-- records. Moving every revision past those cursors makes each phone start
-- from 0 and upload what the backup lacks.
BEGIN;
UPDATE records SET revision = records.revision + households.revision + 1000000
FROM households WHERE households.id = records.household_id;
UPDATE households SET
  base_revision = base_revision + revision + 1000000,
  revision = revision + revision + 1000000;
COMMIT;
