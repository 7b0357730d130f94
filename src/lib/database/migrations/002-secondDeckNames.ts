// The names start as null, which keeps each record equal to its copy on the server. The next save,
// or the deletion of the deck, stores and syncs them.
export const secondDeckNames = [
  `update records set contentJson = json_set(contentJson, '$.cards', json((
    select json_group_array(json_set(value, '$.deckNameText', null) order by key)
    from json_each(contentJson, '$.cards')
  ))) where recordType = 'reading' and contentJson is not null`,

  `update drafts set draftJson = json_set(draftJson, '$.values.slots', json((
    select json_group_array(json_set(value, '$.card.deckNameText', null) order by key)
    from json_each(draftJson, '$.values.slots')
  ))) where recordType = 'reading'`,

  `alter table drawnCards add column isFromSecondDeck integer not null default 0`,
  `update drawnCards set isFromSecondDeck = 1 from readings
    where readings.recordRowId = drawnCards.recordRowId and readings.deckId is not drawnCards.deckId`,
  `create index drawnCardsBySecondDeck on drawnCards (deckId, deckNameText)
    where isFromSecondDeck = 1`,
]
