-- Up Migration

-- Kept per household, so that a phone that outlives its account can share its
-- photos in a new one, and so that the ids are deleted with the household.
DROP TABLE erased_photos;
CREATE TABLE erased_photos (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  photo_id uuid NOT NULL,
  PRIMARY KEY (household_id, photo_id)
);
