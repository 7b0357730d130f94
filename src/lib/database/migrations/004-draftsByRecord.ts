export const draftsByRecord = [
  `alter table drafts rename to draftsByType`,
  `create table drafts (
    ownerId text not null,
    recordType text not null,
    recordId text not null,
    draftJson text not null,
    photoIdsJson text not null,
    primary key (ownerId, recordId)
  ) strict`,
  `insert into drafts select * from draftsByType order by rowid`,
  `drop table draftsByType`,
  // Save needs `baseContent` to merge a draft with a later change to its record.
  `update drafts set draftJson = json_set(draftJson, '$.baseContent', json(contentJson))
    from records
    where id = recordId and mutationId = draftJson ->> '$.baseVersion.mutationId'`,
]
