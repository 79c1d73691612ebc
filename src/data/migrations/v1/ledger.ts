export const LEDGER_TABLES = `
CREATE TABLE items (
  id TEXT PRIMARY KEY NOT NULL, updated_at INTEGER NOT NULL, updated_by TEXT NOT NULL,
  title TEXT NOT NULL, person_id TEXT, direction TEXT NOT NULL, due_at TEXT, urgency TEXT NOT NULL,
  status TEXT NOT NULL, created_at INTEGER NOT NULL, completed_at INTEGER, cancelled_at INTEGER,
  postpone_count INTEGER NOT NULL, source TEXT NOT NULL, language TEXT NOT NULL, note TEXT NOT NULL,
  search_text TEXT NOT NULL
);
CREATE INDEX items_by_due ON items (status, due_at);
CREATE INDEX items_by_completion ON items (status, completed_at) WHERE completed_at IS NOT NULL;
-- It holds what a search reads, so that one which finds little need not visit every row.
CREATE INDEX items_by_closing ON items (
  coalesce(completed_at, cancelled_at, updated_at), id, person_id, search_text
) WHERE status != 'open';
CREATE INDEX items_by_person ON items (
  person_id, coalesce(completed_at, cancelled_at, updated_at), id, status, direction, due_at, completed_at
);

CREATE TABLE people (
  id TEXT PRIMARY KEY NOT NULL, updated_at INTEGER NOT NULL, updated_by TEXT NOT NULL,
  name TEXT NOT NULL, phone TEXT, email TEXT, created_at INTEGER NOT NULL
);

CREATE TABLE postponements (
  id TEXT PRIMARY KEY NOT NULL, updated_at INTEGER NOT NULL, updated_by TEXT NOT NULL,
  item_id TEXT NOT NULL, from_due_at TEXT, to_due_at TEXT NOT NULL, at INTEGER NOT NULL
);
CREATE INDEX postponements_by_item ON postponements (item_id);
CREATE INDEX postponements_by_time ON postponements (at);

CREATE TABLE settings (
  id TEXT PRIMARY KEY NOT NULL, updated_at INTEGER NOT NULL, updated_by TEXT NOT NULL,
  value TEXT CHECK (json_valid(value))
);

CREATE TABLE deletion_markers (
  id TEXT NOT NULL, updated_at INTEGER NOT NULL, updated_by TEXT NOT NULL, kind TEXT NOT NULL, heir_id TEXT,
  PRIMARY KEY (kind, id)
) WITHOUT ROWID;

CREATE TABLE local_values (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL CHECK (json_valid(value)));
`;
