export const exporting = {
  footer: "Always free, and resting readings are included.",
  keepOpen: "Please keep Duskleaf open for a moment.",
  failureBody: "Your journal is safe. Check that your phone has free space, then try again.",
  save: "Save to a folder",
  saved: "Saved to your folder",
  saveFailure: "That couldn’t be saved. Check for free space, or choose another folder.",
  part: "Part {{partNumber}}",
  share: "Share",
  shareUnconfirmed: "Duskleaf can’t tell if the file was sent, and keeps no copy of it.",
  shareFailure: "The file couldn’t be shared. Please try again.",
  units: {
    readingCount_one: "reading",
    readingCount_other: "readings",
    deckCount_one: "deck",
    deckCount_other: "decks",
    deckCardCount_one: "card",
    deckCardCount_other: "cards",
    spreadCount_one: "spread",
    spreadCount_other: "spreads",
    photoCount_one: "photo",
    photoCount_other: "photos",
  },
  missingPhotos: {
    device_one: "{{count, number}} photo isn’t available on this phone, so it was left out.",
    device_other: "{{count, number}} photos aren’t available on this phone, so they were left out.",
    backup_one: "{{count, number}} photo is missing from this backup.",
    backup_other: "{{count, number}} photos are missing from this backup.",
  },
  emptyJournal: {
    title: "Bring your readings here",
    body: "Restore a backup or import your old log. With your first reading, you can make a book too.",
  },
  reading: {
    title: "Share this reading",
    body: "Shares the question, cards and interpretation. A PDF adds your photos and pen name.",
    privateFields: "Private unless you tick it",
    cardNotes: "Card notes",
    querent: "Who it was for",
    pdf: "Share as PDF",
    text: "Share as text",
  },
  book: {
    title: "A journal of readings",
    attribution: "From the journal of {{penName}}",
  },
  pdf: {
    title: "Your journal as a book",
    body: "Your cards, words and photos, set out to print or to keep.",
    create: "Make a PDF",
    periodTitle: "What goes in the book?",
    wholeJournal: "Whole journal",
    progress: "Setting the pages",
    readyTitle: "Your book is ready",
    readyBody_one:
      "It includes your private notes. Save it, print it or send it to someone you trust.",
    readyBody_other:
      "It includes your private notes and comes in {{count, number}} parts, each a PDF of its own.",
    failure: "The PDF couldn’t be made",
  },
  backup: {
    label: "Make a backup",
    description: "Your whole journal in one file",
    progress: "Gathering your journal",
    readyTitle: "Now save your backup",
    readyBody: "Keep it off this phone, and private: anyone with the file can read it.",
    failure: "The backup couldn’t be made",
    invalidRecord:
      "“{{name}}” holds something that couldn’t be restored. Open it, save it once more, and try again.",
    invalidProfile:
      "Your profile holds something that couldn’t be restored. Save it once more in Settings, and try again.",
    tooLarge:
      "Your journal has more text or photos than one backup can hold. You can still keep it in an account, or save it as PDFs.",
  },
  restore: {
    label: "Restore a backup",
    description: "Adds what is missing or newer",
    validation: "Checking the backup",
    reviewTitle: "Backup from\n{{date}}",
    reviewBody:
      "Whatever is missing comes back, even if you deleted it. What you’ve written since stays.",
    confirm: "Restore",
    progress: "Restoring your journal",
    changes: {
      new: {
        label: "New",
        description: "Missing from your journal",
      },
      updated: {
        label: "Updated",
        description: "The backup’s version is newer or fuller",
      },
      different: {
        label: "Different",
        description: "Both versions are kept for you to compare",
      },
    },
    resultTitle: "Back in your journal",
    resultBody: "Your journal now has everything in this backup.",
    unchangedTitle: "It’s all here already",
    unchangedBody: "Your journal has everything in this backup, or a later version of it.",
    profile: "Your pen name, archetype, pace and reminder time are back too.",
    failure: "The backup couldn’t be restored",
    rejectedField: "If you edited the file yourself, check “{{fieldPath}}”.",
  },
  rejections: {
    not_a_backup: {
      title: "This isn’t a Duskleaf backup",
      body: "Choose the ZIP file whose name starts with “Duskleaf-backup”. If you unzipped it, zip the whole folder again. A CSV file goes under “Import a spreadsheet”.",
    },
    multiple_backups: {
      title: "This file holds several backups",
      body: "Zip each backup’s folder on its own, and restore them one at a time.",
    },
    truncated_archive: {
      title: "This backup is incomplete",
      body: "The end of the file is missing. Download or copy it once more, and try again.",
    },
    corrupt_archive: {
      title: "This backup is damaged",
      body: "Part of the file can’t be read, so nothing was restored. Please try another copy.",
    },
    encrypted_archive: {
      title: "This file has a password",
      body: "Unzip it, zip the folder again without a password, and choose the new file.",
    },
    unsupported_compression: {
      title: "Duskleaf can’t unzip this file",
      body: "It was zipped again in an unusual way. Choose the original, or zip the folder with your phone’s Files app.",
    },
    unsupported_version: {
      title: "This backup is from a newer Duskleaf",
      body: "Update the app, and then restore it.",
    },
    size_limit_exceeded: {
      title: "This file holds too much",
      body: "Its text or photos are larger than any that Duskleaf saves. Please choose the original backup.",
    },
    invalid_journal: {
      title: "The journal in this backup can’t be read",
      body: "It may have been changed in another app. Please choose the original backup.",
    },
    invalid_record: {
      title: "One entry can’t be read",
      body: "Entry {{recordNumber}} of this backup isn’t as Duskleaf writes it, so nothing was restored. Please choose the original backup.",
    },
    duplicate_id: {
      title: "Something is in this backup twice",
      body: "Entry {{recordNumber}} repeats a reading, deck, card or photo, so nothing was restored. Please choose the original backup.",
    },
    unreadable: {
      title: "This file couldn’t be opened",
      body: "Save it on this phone first, and try again.",
    },
  },
}
