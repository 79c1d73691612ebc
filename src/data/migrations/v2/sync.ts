const VERSIONED = [
  'items',
  'people',
  'postponements',
  'follow_ups',
  'past_states',
  'settings',
  'folders',
  'notes',
  'pdf_files',
  'deletion_markers',
];

const HISTORY_COUNT = '(SELECT count(*) FROM postponements WHERE item_id = items.id)';

export const SYNC_ADDITIONS = `
${VERSIONED.map((table) => `ALTER TABLE ${table} ADD COLUMN lineage TEXT; ALTER TABLE ${table} ADD COLUMN other_fields TEXT;`).join('\n')}

ALTER TABLE deletion_markers ADD COLUMN parent_id TEXT;
CREATE INDEX deletion_markers_by_parent ON deletion_markers (parent_id) WHERE parent_id IS NOT NULL;

ALTER TABLE items ADD COLUMN named_person_id TEXT;
CREATE INDEX items_by_named_person ON items (named_person_id) WHERE named_person_id IS NOT NULL;
UPDATE items SET named_person_id = link.person_id FROM unlinked_items AS link
  WHERE link.item_id = items.id AND link.updated_at = items.updated_at;

UPDATE items SET postpone_count = ${HISTORY_COUNT} WHERE postpone_count != ${HISTORY_COUNT};

ALTER TABLE sync_outbox ADD COLUMN replaces TEXT;
DROP TABLE unlinked_items;
DROP TABLE note_drawings;
`;
