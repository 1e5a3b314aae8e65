-- Up Migration

-- Google Play forgets replaced tokens after 60 days, which can give a current
-- token a new purchase_id. A whole token is too long for an index.
CREATE UNIQUE INDEX one_account_per_token ON subscriptions (md5(purchase_token));
