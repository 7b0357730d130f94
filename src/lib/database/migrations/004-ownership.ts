export const ownership = [
  `create table accountIdentities (
    ownerId text not null,
    identityHash text not null,
    primary key (ownerId, identityHash)
  ) strict, without rowid`,

  `create table deletedAccountRecords (
    recordId text primary key,
    userId text not null
  ) strict, without rowid`,

  `create table deletedOwners (ownerId text primary key) strict, without rowid`,

  `create table sessionFlags (name text primary key) strict, without rowid`,
  `insert into sessionFlags select 'needsOwnershipUpgrade' from session`,

  `create table unverifiedOwners (ownerId text primary key) strict, without rowid`,
  `insert into unverifiedOwners
    select ownerId from records union select ownerId from drafts
    except select userId from session except select 'guest'`,
]
