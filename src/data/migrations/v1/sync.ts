export const SYNC_TABLES = `
CREATE TABLE sync_outbox (kind TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (kind, id)) WITHOUT ROWID;
`;
