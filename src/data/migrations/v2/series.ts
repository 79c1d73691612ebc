export const SERIES_INDEX = `
CREATE INDEX items_by_series ON items (json_extract(turn, '$.seriesId'), coalesce(completed_at, cancelled_at))
  WHERE turn IS NOT NULL;
`;
