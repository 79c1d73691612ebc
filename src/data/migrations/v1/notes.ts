export const NOTE_TABLES = `
CREATE TABLE folders (
  id TEXT PRIMARY KEY NOT NULL, updated_at INTEGER NOT NULL, updated_by TEXT NOT NULL,
  name TEXT NOT NULL, parent_id TEXT
);

CREATE TABLE notes (
  id TEXT PRIMARY KEY NOT NULL, updated_at INTEGER NOT NULL, updated_by TEXT NOT NULL,
  folder_id TEXT, kind TEXT NOT NULL, paper TEXT, title TEXT NOT NULL, page_count INTEGER NOT NULL,
  pdf_path TEXT, strokes_json TEXT NOT NULL
);

CREATE TABLE pdf_files (
  id TEXT PRIMARY KEY NOT NULL, updated_at INTEGER NOT NULL, updated_by TEXT NOT NULL, base64 TEXT NOT NULL
);
`;
