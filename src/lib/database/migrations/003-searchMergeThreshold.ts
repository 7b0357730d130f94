// By default, FTS5 rewrites the index whenever 10% of its rows have been deleted. That took four
// fifths of the time to delete or replace thousands of readings.
export const searchMergeThreshold = [
  `insert into readingSearch (readingSearch, rank) values ('deletemerge', 50)`,
]
