export const deleteExpiredRows = async database => {
  await database.query('DELETE FROM email_codes WHERE expires_at < now()');
  await database.query('DELETE FROM rate_limits WHERE expires_at < now()');
  await database.query('DELETE FROM access_tokens WHERE expires_at < now()');
  await database.query('DELETE FROM sessions WHERE expires_at < now()');
};
