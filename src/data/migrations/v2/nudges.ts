// A reminder needs no due date, and SQLite cannot drop NOT NULL from a column.
export const NUDGE_ADDITIONS = `
ALTER TABLE nudges RENAME TO old_nudges;
CREATE TABLE nudges (
  id TEXT PRIMARY KEY NOT NULL, item_id TEXT NOT NULL, fire_at INTEGER NOT NULL, kind TEXT NOT NULL,
  state TEXT NOT NULL, os_notification_id TEXT, due_at TEXT, in_gap INTEGER NOT NULL, silent INTEGER NOT NULL,
  hours TEXT
);
INSERT INTO nudges SELECT * FROM old_nudges;
DROP TABLE old_nudges;

CREATE TABLE briefs (day TEXT PRIMARY KEY NOT NULL, fire_at INTEGER NOT NULL, due_ids TEXT NOT NULL);
`;
