import { DomUtils, parseDocument } from "htmlparser2"

import { i18n } from "@/lib/i18n/i18n"
import { createDateFormatter } from "@/lib/time/dateFormatter"
import { ignoreProgress } from "@/lib/utils/progress"
import { createStorageDevice, type StorageDevice } from "@test/backup"
import { insertDeck, insertDeckCard, insertReading } from "@test/database"
import { buildCard, buildPhoto, buildReadingContent, GUEST_SCOPE } from "@test/factories"
import { storePhoto } from "@test/photos"

import { createReadingPdf, createPartPdf, type PdfRequest } from "./createPdf"
import { listPdfParts } from "./storage"

const SCRIPT = '"></title><script>a()</script>'

let device: StorageDevice
let request: PdfRequest

beforeEach(async () => {
  device = await createStorageDevice()
  const locale = { t: i18n.getFixedT("en"), language: "en" as const }
  const dateFormatter = createDateFormatter({
    ...locale,
    uses24HourClock: true,
    isMonthFirst: false,
    currentDate: "2027-01-08",
  })
  const options = { ...locale, dateFormatter, penName: "Wren", getColor: () => "black" }
  request = { ...device, scope: GUEST_SCOPE, options, reportProgress: ignoreProgress }
})

async function printPart(year: string | null = null): Promise<void> {
  const parts = await listPdfParts(device.database, request.scope)
  await createPartPdf(
    parts.find(part => part.year === year)!,
    request,
  )
}

function getHtml(): string {
  return device.services.documents.getPdfRequests()[0]!.html
}

function listTexts(tagName: string): string[] {
  return DomUtils.getElementsByTagName(tagName, parseDocument(getHtml())).map(DomUtils.textContent)
}

it("references photos and fonts only as data URIs, because iOS prints no file URI", async () => {
  await insertReading(device.database, { photos: [await storePhoto(device.services)] })

  await printPart()

  const references = getHtml().match(/(?<=src="|href="|url\()[^#,")]+/g)
  expect(new Set(references)).toEqual(new Set(["data:font/ttf;base64", "data:image/jpeg;base64"]))
})

it("embeds a card's photo once for all of its faces", async () => {
  const photo = await storePhoto(device.services)
  await insertDeckCard(device.database, { cardKey: "the_star", photo })
  await insertReading(device.database)
  await insertReading(device.database)

  await printPart()

  // The third face is on the cover.
  expect([listTexts("image").length, listTexts("use").length]).toEqual([1, 3])
})

it("prints the generated face of a card whose photo file is absent", async () => {
  await insertDeckCard(device.database, { cardKey: "the_star", photo: buildPhoto() })

  const { missingPhotoCount } = await createReadingPdf(buildReadingContent(), request)

  expect([missingPhotoCount, listTexts("use").length]).toEqual([1, 0])
})

it("keeps markup in every field as text", async () => {
  const deck = await insertDeck(device.database, { name: SCRIPT })
  await insertReading(device.database, {
    question: SCRIPT,
    type: "custom",
    customTypeLabel: SCRIPT,
    deckNameText: SCRIPT,
    interpretation: "<p>&lt;script&gt;a()&lt;/script&gt;</p>",
    notes: SCRIPT,
    outcome: SCRIPT,
    cards: [buildCard({ name: "<script>", cardKey: null, position: SCRIPT, deckId: deck.id })],
  })
  request.options.penName = SCRIPT

  await printPart()

  expect(listTexts("script")).toEqual([])
  expect([...listTexts("h1"), ...listTexts("h3")]).toEqual([SCRIPT, SCRIPT])
})

it("keeps an interpretation's formatting and nothing else of its markup", async () => {
  const interpretation = '<p onclick="a()"><b>Rest</b><img src="x"></p>'

  await createReadingPdf(buildReadingContent({ interpretation }), request)

  expect(getHtml()).toContain("<p><b>Rest</b></p>")
})

it("prints the notes and the outcome", async () => {
  await createReadingPdf(buildReadingContent({ notes: "=1+1", outcome: "I stayed" }), request)

  expect(listTexts("p").slice(-2)).toEqual(["=1+1", "I stayed"])
})

it.each([
  ["single", 0],
  ["single", 1],
  ["three", 3],
  ["celtic_cross", 4],
  ["celtic_cross", 12],
  ["custom", 36],
] as const)("names each card once in a %s reading of %i cards", async (type, cardCount) => {
  const names = Array.from({ length: cardCount }, (_, index) => `Card ${index}`)
  const cards = names.map((name, order) => buildCard({ name, order }))

  await createReadingPdf(buildReadingContent({ type, cards }), request)

  expect(listTexts("figcaption").map(text => text.trim())).toEqual(names)
})

it.each([1, 2])("prints the answer and, as text, the notes of %i cards", async cardCount => {
  const cards = Array.from({ length: cardCount }, (_, order) =>
    buildCard({ order, note: "<b>Wait" }),
  )

  await createReadingPdf(buildReadingContent({ type: "yes_no", answer: "no", cards }), request)

  expect(listTexts("p").filter(text => text === "<b>Wait")).toHaveLength(cardCount)
  expect(listTexts("p").at(-1)).toBe("No")
})

it("prints dormant readings too, oldest first, under their months", async () => {
  await insertReading(device.database, { question: "New" })
  await insertReading(device.database, { question: "Old", occurredAt: "2025-03-01T12:00:00Z" })

  await printPart()

  expect([listTexts("h2"), listTexts("h3")]).toEqual([
    ["March", "January"],
    ["Old", "New"],
  ])
})

it("assigns a reading to the year that its clock showed", async () => {
  const occurredAt = "2026-12-31T23:30:00Z"
  await insertReading(device.database, { question: "London", occurredAt })
  await insertReading(device.database, { question: "Berlin", occurredAt, utcOffsetMinutes: 60 })

  await printPart("2027")

  expect(listTexts("h3")).toEqual(["Berlin"])
})

it("omits another owner's reading while signed in", async () => {
  await insertReading(device.database, { question: "Mine" }, { userId: "user" })
  await insertReading(device.database, { question: "Theirs" }, { userId: "other" })
  request.scope = { userId: "user" }

  await printPart()

  expect(listTexts("h3")).toEqual(["Mine"])
})

it("omits and counts an absent photo and an unreadable one", async () => {
  const unreadablePhoto = await storePhoto(device.services)
  const { imageEncoder, photoFiles } = device.services
  imageEncoder.markUnreadable((await photoFiles.getUri(unreadablePhoto.id))!)
  const photos = [buildPhoto(), unreadablePhoto, await storePhoto(device.services)]

  const file = await createReadingPdf(buildReadingContent({ photos }), request)

  expect([file.missingPhotoCount, listTexts("img").length]).toEqual([2, 1])
})

it.each([
  [40, 1200],
  [41, 720],
])("reduces each of %i photos to %i pixels", async (photoCount, expectedEdge) => {
  for (let index = 0; index < photoCount; index++) {
    await insertReading(device.database, { photos: [await storePhoto(device.services)] })
  }
  const encodeJpeg = jest.spyOn(device.services.imageEncoder, "encodeJpeg")

  await printPart()

  expect(encodeJpeg).toHaveBeenLastCalledWith(expect.any(String), expectedEdge)
})
