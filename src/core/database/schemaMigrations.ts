/** The entry at index N upgrades user_version N to N + 1. A released entry never changes. */
export const SCHEMA_MIGRATIONS = [
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  -- Each survey as the server last had it. The surveyor's unsynced changes are in sync_ops.
  CREATE TABLE surveys (
    id TEXT PRIMARY KEY,
    is_visible INTEGER NOT NULL DEFAULT 1,
    conflict_notice TEXT,
    fallback_rate_set_id TEXT,
    summary TEXT NOT NULL
  );

  CREATE TABLE survey_details (
    survey_id TEXT PRIMARY KEY REFERENCES surveys ON DELETE CASCADE,
    detail TEXT NOT NULL
  );

  CREATE TABLE sync_ops (
    queue_index INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    survey_id TEXT NOT NULL REFERENCES surveys,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    op TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL DEFAULT 'queued',
    last_error TEXT,
    created_at TEXT NOT NULL,
    payload TEXT NOT NULL
  );
  CREATE INDEX sync_ops_survey ON sync_ops (survey_id, state);
  CREATE UNIQUE INDEX sync_ops_record ON sync_ops (entity_id) WHERE entity <> 'survey';

  CREATE TABLE photo_files (
    photo_id TEXT PRIMARY KEY,
    survey_id TEXT NOT NULL REFERENCES surveys,
    local_uri TEXT NOT NULL,
    taken_at TEXT NOT NULL,
    upload_state TEXT NOT NULL DEFAULT 'pending',
    attempts INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL DEFAULT 'queued',
    last_error TEXT
  );
  CREATE INDEX photo_files_survey ON photo_files (survey_id);

  -- One row for each op, and for each photo that has only its file left to send.
  CREATE VIEW pending_work AS
    SELECT survey_id, state FROM sync_ops
    UNION ALL
    SELECT survey_id, state FROM photo_files
    WHERE upload_state <> 'uploaded'
      AND photo_id NOT IN (SELECT entity_id FROM sync_ops WHERE entity <> 'survey');

  CREATE TABLE rate_sets (
    set_index INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL
  );

  CREATE TABLE rate_items (
    set_index INTEGER NOT NULL REFERENCES rate_sets ON DELETE CASCADE,
    item_index INTEGER NOT NULL,
    normalized_code TEXT NOT NULL,
    search_text TEXT NOT NULL,
    item TEXT NOT NULL,
    PRIMARY KEY (set_index, item_index)
  ) WITHOUT ROWID;
  `,
  `
  CREATE TABLE form_drafts (
    record_id TEXT PRIMARY KEY,
    survey_id TEXT NOT NULL REFERENCES surveys ON DELETE CASCADE,
    rate_set_id TEXT,
    draft TEXT NOT NULL
  );
  `,
];
