export const SYNC_TABLES = `
CREATE TABLE sync_outbox (kind TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (kind, id)) WITHOUT ROWID;

CREATE TABLE unlinked_items (item_id TEXT PRIMARY KEY NOT NULL, person_id TEXT NOT NULL, updated_at INTEGER NOT NULL);

CREATE TABLE note_drawings (note_id TEXT PRIMARY KEY NOT NULL, drawings TEXT NOT NULL);

CREATE TABLE safety_copy (saved_at INTEGER NOT NULL, text TEXT NOT NULL);
`;
