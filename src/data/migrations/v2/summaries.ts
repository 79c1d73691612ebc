const CLOSING = 'coalesce(new.completed_at, new.cancelled_at, new.updated_at)';

const DROP_WORDS = `DELETE FROM summary_words
  WHERE until = (SELECT min(until) FROM summary_words WHERE until > ${CLOSING}) AND since <= ${CLOSING};`;

const outdateTally = (item: string): string =>
  `UPDATE summary_tallies SET zone = '' WHERE person_id = ${item}.person_id AND until > ${item}.completed_at;`;

const outdateTallyOf = (row: string): string => `UPDATE summary_tallies SET zone = ''
  WHERE person_id = (SELECT person_id FROM items WHERE id = ${row}.item_id)
  AND until > (SELECT completed_at FROM items WHERE id = ${row}.item_id);`;

const watchDatesIn = (table: string): string => `
CREATE TRIGGER ${table}_added AFTER INSERT ON ${table} BEGIN ${outdateTallyOf('new')} END;
CREATE TRIGGER ${table}_changed AFTER UPDATE ON ${table} BEGIN ${outdateTallyOf('new')} END;
CREATE TRIGGER ${table}_removed AFTER DELETE ON ${table} BEGIN ${outdateTallyOf('old')} END;`;

/** The summaries start empty, and the triggers discard whatever a change to old history makes untrue. */
export const HISTORY_SUMMARIES = `
CREATE TABLE summary_words (until INTEGER PRIMARY KEY NOT NULL, since INTEGER NOT NULL, words TEXT NOT NULL);
CREATE TABLE summary_tallies (
  person_id TEXT PRIMARY KEY NOT NULL, until INTEGER NOT NULL, zone TEXT NOT NULL, tallies TEXT NOT NULL
);

CREATE TRIGGER items_added AFTER INSERT ON items WHEN new.status != 'open'
BEGIN ${DROP_WORDS} ${outdateTally('new')} END;
CREATE TRIGGER items_changed AFTER UPDATE ON items WHEN new.status != 'open' OR old.status != 'open'
BEGIN ${DROP_WORDS} ${outdateTally('new')} ${outdateTally('old')} END;
CREATE TRIGGER items_removed AFTER DELETE ON items BEGIN ${outdateTally('old')} END;
${watchDatesIn('postponements')}
${watchDatesIn('past_states')}
`;
