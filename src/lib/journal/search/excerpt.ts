import { compact } from "es-toolkit/array/compact"
import { uniq } from "es-toolkit/array/uniq"
import type { TFunction } from "i18next"

import type { ResolvedDrawnCard, ResolvedReading } from "@/lib/records/collection"
import { listWrittenTexts } from "@/lib/records/derivedRows"
import { buildSearchText, tokenizeText } from "@/lib/records/searchText"
import { createExcerpt, getLabelKey, joinLabels } from "@/lib/utils/text"

import { findMatchRanges } from "./highlight"
import type { SearchTerm } from "./terms"

// The lengths are in characters.
const MAX_LEADING_LENGTH = 20
const MAX_EXCERPT_LENGTH = 160
/** About what a row shows of its title before truncating it. */
const VISIBLE_TITLE_LENGTH = 48

type MatchDescription = {
  /** The patterns to highlight in the title and in `excerpt`. */
  patterns: string[]
  /** The matches that the title does not show, or "". */
  excerpt: string
  /** The first drawn card that a card term matches. */
  card?: ResolvedDrawnCard
}

/** `line` is the text that shows the match, if the title does not. */
type TermMatch = { pattern: string; line?: string; card?: ResolvedDrawnCard }

export function describeMatch(
  content: ResolvedReading,
  title: string,
  terms: SearchTerm[],
  t: TFunction,
): MatchDescription {
  const matches = terms.map(term => findTermMatch(content, title, term, t))
  const patterns = compact(matches.map(match => match.pattern))
  const excerpts = uniq(compact(matches.map(match => match.line)))
    .map(line => trimToFirstMatch(line, patterns))
    // The row truncates the end, so the longest comes last.
    .sort((left, right) => left.length - right.length)
  return { patterns, excerpt: joinLabels(excerpts), card: matches.find(match => match.card)?.card }
}

function findTermMatch(
  content: ResolvedReading,
  title: string,
  term: SearchTerm,
  t: TFunction,
): TermMatch {
  if (term.kind === "tag") {
    const tag = content.tags.find(name => getLabelKey(name) === term.tagKey)
    return { pattern: tokenizeText(term.tagKey), line: tag && `#${tag}` }
  }

  const card = term.kind === "card" ? findMatchingCard(content.cards, term) : undefined
  const pattern = card ? tokenizeText(card.name) : term.pattern
  const hasPattern = (text: string): boolean => buildSearchText(text).includes(pattern)
  if (hasPattern(title.slice(0, VISIBLE_TITLE_LENGTH))) return { pattern, card }

  const namedCard = card ?? content.cards.find(({ name }) => hasPattern(name))
  if (namedCard) return { pattern, card: namedCard, line: describeCard(namedCard, t) }

  const deckNames = compact([content, ...content.cards].map(deck => deck.deckNameText))
  const lines = [...listWrittenTexts(content), ...deckNames].flatMap(text => text.split("\n"))
  return { pattern, line: lines.find(hasPattern) }
}

function findMatchingCard(
  drawnCards: ResolvedDrawnCard[],
  { cards, isReversed }: Extract<SearchTerm, { kind: "card" }>,
): ResolvedDrawnCard | undefined {
  return drawnCards.find(
    ({ identity, reversed }) =>
      (reversed || !isReversed) && cards.some(card => card.identity === identity),
  )
}

function describeCard({ name, reversed, position }: ResolvedDrawnCard, t: TFunction): string {
  return joinLabels([reversed ? t("common.reversedCard", { name }) : name, position])
}

function trimToFirstMatch(line: string, patterns: string[]): string {
  const matchIndex = findMatchRanges(line, patterns)[0]?.start ?? 0
  if (matchIndex <= MAX_LEADING_LENGTH) return createExcerpt(line, MAX_EXCERPT_LENGTH)

  const leadingText = line.slice(matchIndex - MAX_LEADING_LENGTH, matchIndex)
  // Drops the partial first word of `leadingText`, unless it contains no space.
  const text = leadingText.slice(leadingText.indexOf(" ") + 1) + line.slice(matchIndex)
  return `…${createExcerpt(text, MAX_EXCERPT_LENGTH)}`
}
