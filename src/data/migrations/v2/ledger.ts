export const LEDGER_ADDITIONS = `
ALTER TABLE items ADD COLUMN typed_text TEXT NOT NULL DEFAULT '';
ALTER TABLE items ADD COLUMN remind_at INTEGER;
ALTER TABLE items ADD COLUMN turn TEXT;
ALTER TABLE items ADD COLUMN revisited_at INTEGER;

ALTER TABLE people ADD COLUMN aliases TEXT NOT NULL DEFAULT '[]';
ALTER TABLE people ADD COLUMN other_phones TEXT NOT NULL DEFAULT '[]';
ALTER TABLE people ADD COLUMN other_emails TEXT NOT NULL DEFAULT '[]';

CREATE TABLE follow_ups (
  id TEXT PRIMARY KEY NOT NULL, updated_at INTEGER NOT NULL, updated_by TEXT NOT NULL,
  item_id TEXT NOT NULL, at INTEGER NOT NULL, tone TEXT NOT NULL, language TEXT NOT NULL, channel TEXT NOT NULL,
  due_at TEXT, no_answer_at INTEGER
);
CREATE INDEX follow_ups_by_item ON follow_ups (item_id);
CREATE INDEX follow_ups_by_time ON follow_ups (at);

CREATE TABLE past_states (
  id TEXT PRIMARY KEY NOT NULL, updated_at INTEGER NOT NULL, updated_by TEXT NOT NULL,
  item_id TEXT NOT NULL, at INTEGER NOT NULL, due_at TEXT, status TEXT NOT NULL, closed_at INTEGER
);
CREATE INDEX past_states_by_item ON past_states (item_id);
CREATE INDEX past_states_by_time ON past_states (at);
`;
