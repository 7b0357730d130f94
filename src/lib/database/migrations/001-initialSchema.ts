export const initialSchema = [
  `create table records (
    rowId integer primary key,
    id text not null unique,
    recordType text not null,
    ownerId text not null,
    createdAt integer not null,
    updatedAt integer not null,
    deletedAt integer,
    mutationId text not null,
    ancestorMutationIdsJson text not null,
    conflictSourceId text,
    syncState text not null,
    syncErrorCode text,
    contentJson text
  ) strict`,
  `create index recordsByCreation on records (recordType, createdAt)`,
  `create index recordsBySyncState on records (syncState, ownerId)`,
  `create index recordsByConflictSource on records (conflictSourceId)
    where conflictSourceId is not null`,
  `create index recordsAwaitingPurge on records (deletedAt)
    where deletedAt is not null and contentJson is not null`,

  `create table readings (
    recordRowId integer primary key,
    ownerId text not null,
    occurredAt integer not null,
    localDate text not null,
    type text not null,
    customTypeLabel text,
    deckId text,
    deckNameText text,
    followUpDate text,
    hasOutcome integer not null,
    isConflictCopy integer not null
  ) strict`,
  `create index readingsByTime on readings
    (occurredAt, recordRowId, ownerId, type, deckId, deckNameText)`,
  `create index readingsByDate on readings (localDate)`,
  `create index readingsAwaitingOutcome on readings (followUpDate)
    where followUpDate is not null and hasOutcome = 0`,

  `create table drawnCards (
    recordRowId integer not null,
    id text not null,
    name text not null,
    normalizedName text not null,
    cardKey text,
    reversed integer not null,
    deckId text,
    deckNameText text,
    drawnAt integer not null,
    primary key (recordRowId, id)
  ) strict, without rowid`,
  `create index drawnCardsByCard on drawnCards
    (cardKey, normalizedName, deckId, deckNameText, drawnAt desc, reversed, name)`,

  `create table photos (
    recordRowId integer not null,
    id text not null,
    primary key (recordRowId, id)
  ) strict, without rowid`,
  `create index photosById on photos (id)`,

  // Without token positions the index is smaller and faster to write, but a phrase query fails.
  // The categories ensure that each word of buildMatchQuery is one token.
  `create virtual table readingSearch using fts5 (
    foldedText,
    content = '',
    contentless_delete = 1,
    detail = none,
    tokenize = "unicode61 remove_diacritics 2 categories 'L* M* N*'",
    prefix = '1 2'
  )`,

  `create table drafts (
    ownerId text not null,
    recordType text not null,
    recordId text,
    draftJson text not null,
    photoIdsJson text not null,
    primary key (ownerId, recordType)
  ) strict`,

  `create table session (
    id text primary key,
    userId text not null,
    method text not null,
    email text,
    status text not null
  ) strict`,

  `create table syncCheckpoints (
    ownerId text primary key,
    cursor integer not null default 0,
    epoch text,
    completedAt integer
  ) strict`,

  `create table photoSyncStates (
    ownerId text not null,
    photoId text not null,
    syncState text not null,
    syncErrorCode text,
    primary key (ownerId, photoId)
  ) strict, without rowid`,

  `create table recordIdAliases (
    ownerId text not null,
    id text not null,
    aliasId text not null,
    primary key (ownerId, id)
  ) strict, without rowid`,
]
