export const NUDGE_TABLES = `
CREATE TABLE nudges (
  id TEXT PRIMARY KEY NOT NULL, item_id TEXT NOT NULL, fire_at INTEGER NOT NULL, kind TEXT NOT NULL,
  state TEXT NOT NULL, os_notification_id TEXT, due_at TEXT NOT NULL, in_gap INTEGER NOT NULL, silent INTEGER NOT NULL,
  hours TEXT
);
CREATE TABLE taps (key TEXT PRIMARY KEY NOT NULL, item_id TEXT NOT NULL, applied_at INTEGER NOT NULL, completed_at INTEGER);
`;
