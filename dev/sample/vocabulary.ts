// Each list is in descending order of frequency, because generateText.ts samples it with pickZipf.

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/)
}

export const TOPICS = splitWords(`
  work move decision conversation plan house project friendship money trip offer garden letter
  interview course argument deadline visit wedding lease promise routine silence meeting budget
  apology invitation reunion draft exam rehearsal contract holiday renovation diagnosis promotion
  application anniversary commute workshop manuscript audition mortgage inheritance birthday
  misunderstanding appointment exhibition partnership sabbatical presentation negotiation recital
  proposal rota thesis funeral marathon handover portfolio referral scholarship fundraiser
  resignation guestMerge apprenticeship appraisal committee graduation pilgrimage retirement
`)

export const QUALITIES = splitWords(`
  rest patience trust courage time honesty space clarity balance hope kindness focus warmth grief
  doubt relief joy worry pride anger curiosity gratitude discipline tenderness humour freedom
  stillness momentum forgiveness loyalty ambition caution comfort confidence envy faith guilt
  generosity humility longing mercy nerve nostalgia optimism perspective playfulness privacy regret
  resolve restraint solitude stamina sympathy tact wonder appetite candour composure defiance
  devotion dignity distance mischief reluctance reverence simplicity spontaneity thrift vigilance
`)

export const ADJECTIVES = splitWords(`
  quiet tired calm heavy clear small open steady restless gentle honest uncertain hopeful stuck
  bright careful familiar fragile patient stubborn tender awkward brave crowded distant eager
  foolish generous guarded hollow hurried lonely lucky muddled ordinary peaceful playful practical
  proud raw ready scattered serious settled sharp shy slow solid sore strange tangled thankful
  uneasy unfinished urgent useful wary weary wild wistful bashful brittle buoyant cautious defiant
  drowsy earnest frayed giddy graceful lopsided luminous mellow nimble prickly rueful serene
  sheepish solemn sturdy sullen threadbare unhurried watchful weathered wholehearted
`)

export const OBJECTS = splitWords(`
  water door light road cup river tree window mountain bridge lantern boat bird gate wall crown
  cloud horse field key table fire path rose tower wheel cloak mirror well ladder anchor apple
  arrow banner basket bell blanket candle castle chain compass curtain dog falcon feather fence
  fountain fox garland hare harbour hearth hedge heron hive hourglass island ivy kettle lamb lily
  lion loom meadow moth nest oak orchard owl pillar pomegranate pond raven reed ribbon rope sail
  salmon scarf seed shell shield snail spindle staircase stag sunflower swallow thistle thorn
  throne tide torch veil vine wagon wave wheat willow wolf wreath acorn anvil badger barley beacon
  birch bramble cairn chalice chimney cradle dolphin ember fern flute glacier hawthorn heather
  juniper kestrel lighthouse marigold nettle otter pebble plough quill rowan saddle sparrow
  sundial tapestry trellis waterfall weathervane windmill yarrow
`)

export const VERBS = splitWords(`
  finish start face accept share protect question change mention leave revisit simplify postpone
  celebrate explain enjoy forget rethink defend describe discuss examine fix follow handle honour
  ignore imagine join judge keep manage measure mend name notice organise own pause picture prepare
  refuse release remember repair rescue reshape respect schedule settle shorten sketch steer study
  support tackle test untangle welcome abandon delegate outgrow reclaim rehearse renegotiate savour
`)

export const PERSON_NAMES = splitWords(`
  Mum Sam Dad Maya Jonah Ines Theo Amara Felix Rosa Kit Leila Owen Hana Marcus Edie Ravi Clara Yusuf
  Nell Anton Bea Callum Dara Elio Freya Gwen Hugo Imogen Jude Kenji Lotte Milo Nadia Oscar Paloma
  Quentin Ruth Soren Tilda Uma Viktor Willa Ximena Yara Zeke Agnes Bruno Cleo Dmitri Esme Farid
  Greta Hamish Ilse Joaquin Keziah Lorcan Mirela Niamh Otto Petra Rafael Sunniva Tobias Ursula
`)

const TOWN_PREFIXES = splitWords(`
  Ash Thorn Mill Oak Stan Whit Black Brad Elm Fern Hazel Kings Lang Marl Nether Red Sand Wood Alder
  Amber Apple Barn Beck Birch Bram Brook Buck Chal Cold Cran Crow Dun East Fair Far Fox Glen Gold
  Green Hart Haw High Holm Honey Ink Ivy Kirk Lark Lin Long Maple Mel Moss Nettle North Otter Pen
  Pine Quarn Raven Ring Rose Rush Rye Salt Sedge Shel Silver South Stone Swan Tan Thistle Ul Upper
  Wal West Willow Winter Yar
`)

const TOWN_SUFFIXES = splitWords(`
  ford bury wick ton field bridge combe dale ham ley mouth stead worth by borough bourne cliff cote
  croft den don fleet fold garth gate grove haven head holt hurst hythe land marsh mead mere minster
  moor ness pool port ridge shaw stow thorpe thwaite
`)

/** 3,600 words: the long tail of the vocabulary. */
export const TOWN_NAMES = TOWN_SUFFIXES.flatMap(suffix =>
  TOWN_PREFIXES.map(prefix => prefix + suffix),
)
