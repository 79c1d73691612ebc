export const INTEGRATION_TABLES = `
CREATE TABLE webhooks (
  id TEXT PRIMARY KEY NOT NULL, url TEXT NOT NULL, events TEXT NOT NULL, enabled INTEGER NOT NULL, last_status INTEGER
);
`;
