export const INTEGRATION_TABLES = `
CREATE TABLE webhooks (
  id TEXT PRIMARY KEY NOT NULL, url TEXT NOT NULL, events TEXT NOT NULL, enabled INTEGER NOT NULL, last_status INTEGER
);

CREATE TABLE deliveries (
  id TEXT PRIMARY KEY NOT NULL, webhook_id TEXT, event TEXT, label TEXT NOT NULL, body TEXT NOT NULL,
  attempts INTEGER NOT NULL, next_at INTEGER, last_status INTEGER
);
CREATE INDEX deliveries_by_turn ON deliveries (webhook_id, next_at);
`;
