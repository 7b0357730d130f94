export const ownDecksAndSpreads = [
  `alter table records add column minorChangeTimesJson text`,
  `create index recordsWithFormerNames on records (recordType, updatedAt, id)
    where recordType = 'deckCard' and json_array_length(contentJson, '$.formerNames') > 0`,

  `drop table readings`,
  `create table readings (
    recordRowId integer primary key,
    ownerId text not null,
    occurredAt integer not null,
    localDate text not null,
    moonPhase text not null,
    type text not null,
    customTypeLabel text,
    spreadKey text,
    querent text,
    querentKey text,
    isFavorite integer not null,
    followUpDate text,
    isConflictCopy integer not null
  ) strict`,
  `create index readingsByTime on readings (occurredAt, ownerId)`,
  `create index readingsByDate on readings (localDate, occurredAt, recordRowId, ownerId)`,
  `create index readingsByFollowUp on readings (followUpDate) where followUpDate is not null`,
  `create index readingsByQuerent on readings (querentKey, ownerId, occurredAt, querent)
    where querentKey is not null`,
  `create index readingsBySpread on readings (spreadKey, ownerId, occurredAt, customTypeLabel)
    where spreadKey is not null`,

  `create table readingTags (
    recordRowId integer not null,
    tagKey text not null,
    name text not null,
    primary key (recordRowId, tagKey)
  ) strict, without rowid`,
  `create index readingTagsByTag on readingTags (tagKey, recordRowId, name)`,

  `drop table readingSearch`,
  `create table readingTexts (recordRowId integer primary key, searchText text not null) strict`,

  `create table deckReferences (
    recordRowId integer not null,
    deckKey text not null,
    deckId text,
    deckNameText text,
    cardSystem text,
    isSecondDeck integer not null,
    ownerId text not null,
    drawnAt integer,
    primary key (recordRowId, deckKey)
  ) strict, without rowid`,
  `create index deckReferencesByDeck on deckReferences (deckKey, drawnAt desc, ownerId)`,

  `drop table drawnCards`,
  `create table drawnCards (
    recordRowId integer not null,
    cardIndex integer not null,
    name text not null,
    cardKey text,
    isFreeText integer not null,
    deckId text,
    deckNameText text,
    cardSystem text,
    deckKey text not null,
    identity text not null,
    reversed integer not null,
    drawnAt integer not null,
    primary key (recordRowId, cardIndex)
  ) strict, without rowid`,
  `create index drawnCardsByCard on drawnCards (identity, deckKey, drawnAt desc, reversed)`,
  `create index drawnCardsByDeck on drawnCards (deckKey, identity, drawnAt desc)`,

  `create table deckCards (
    recordRowId integer primary key,
    ownerId text not null,
    updatedAt integer not null,
    deckKey text not null,
    identity text not null,
    photoId text,
    photoOrder integer
  ) strict`,
  `create index deckCardsByCard on deckCards (identity)`,
  `create index deckCardsByDeck on deckCards (deckKey)`,
]
