import { DomUtils, parseDocument } from "htmlparser2"

import { i18n } from "@/lib/i18n/i18n"
import { createDateFormatter } from "@/lib/time/dateFormatter"
import { ignoreProgress } from "@/lib/utils/progress"
import { createStorageDevice, type StorageDevice } from "@test/backup"
import { insertDeck, insertDeckCard, insertReading } from "@test/database"
import { buildCard, buildPhoto, buildReadingContent, GUEST_SCOPE } from "@test/factories"
import { storePhoto } from "@test/photos"

import { createBookPdfs, createReadingPdf } from "./createPdf"
import type { PdfRequest } from "./printJob"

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
  const options = {
    ...locale,
    dateFormatter,
    penName: "Wren",
    paperSize: "a4" as const,
    getColor: () => "black",
  }
  request = { ...device, scope: GUEST_SCOPE, options, reportProgress: ignoreProgress }
})

/** Makes an encoded photo's size grow with its area, as a JPEG's does. */
function mockPhotoSize(bytesPerPixel: number): void {
  jest.spyOn(device.services.imageEncoder, "encodeJpeg").mockImplementation(async (_, edge) => ({
    bytes: new Uint8Array(edge * edge * bytesPerPixel),
    width: edge,
    height: edge,
  }))
}

function listMegabyteCounts(): number[] {
  const requests = device.services.documents.getPdfRequests()
  return requests.map(({ html }) => Math.ceil(Buffer.byteLength(html) / 1_000_000))
}

function getHtml(): string {
  return device.services.documents.getPdfRequests()[0]!.html
}

function listTexts(tagName: string): string[] {
  return DomUtils.getElementsByTagName(tagName, parseDocument(getHtml())).map(DomUtils.textContent)
}

it("references photos and fonts only as data URIs, because iOS prints no file URI", async () => {
  await insertReading(device.database, { photos: [await storePhoto(device.services)] })

  await createBookPdfs(null, request)

  const references = getHtml().match(/(?<=src="|href="|url\()[^#,")]+/g)
  expect(new Set(references)).toEqual(new Set(["data:font/ttf;base64", "data:image/jpeg;base64"]))
})

it("embeds a card's photo once for all readings", async () => {
  const photo = await storePhoto(device.services)
  await insertDeckCard(device.database, { cardKey: "the_star", photo })
  await insertReading(device.database)
  await insertReading(device.database)

  await createBookPdfs(null, request)

  // The cover has its own face, at another level of detail.
  expect(listTexts("image")).toHaveLength(2)
})

it("prints the generated face of a card whose photo file is absent", async () => {
  await insertDeckCard(device.database, { cardKey: "the_star", photo: buildPhoto() })

  const { missingPhotoCount } = await createReadingPdf(buildReadingContent(), request)

  expect([missingPhotoCount, listTexts("image").length]).toEqual([1, 0])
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
    tags: [SCRIPT],
    querent: SCRIPT,
    cards: [buildCard({ name: "<script>", cardKey: null, position: SCRIPT, deckId: deck.id })],
  })
  request.options.penName = SCRIPT

  await createBookPdfs(null, request)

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

  await createBookPdfs(null, request)

  expect([listTexts("h2"), listTexts("h3")]).toEqual([
    ["March", "January"],
    ["Old", "New"],
  ])
})

it("assigns a reading to the year that its clock showed", async () => {
  const occurredAt = "2026-12-31T23:30:00Z"
  await insertReading(device.database, { question: "London", occurredAt })
  await insertReading(device.database, { question: "Berlin", occurredAt, utcOffsetMinutes: 60 })

  await createBookPdfs("2027", request)

  expect(listTexts("h3")).toEqual(["Berlin"])
})

it("omits another owner's reading while signed in", async () => {
  await insertReading(device.database, { question: "Mine" }, { userId: "user" })
  await insertReading(device.database, { question: "Theirs" }, { userId: "other" })
  request.scope = { userId: "user" }

  await createBookPdfs(null, request)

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

it("starts a new part before the HTML exceeds 12 MB", async () => {
  mockPhotoSize(0.4)
  for (let index = 0; index < 40; index++) {
    await insertReading(device.database, { photos: [await storePhoto(device.services)] })
  }

  const files = await createBookPdfs(null, request)

  const requests = device.services.documents.getPdfRequests()
  expect(files.map(file => file.name)).toEqual(["Duskleaf-part-1.pdf", "Duskleaf-part-2.pdf"])
  expect(requests.map(({ html }) => html.match(/<img /g)?.length)).toEqual([26, 14])
  expect(listMegabyteCounts()).toEqual([12, 7])
})

it("reduces the photos of a reading that exceeds 12 MB on its own", async () => {
  mockPhotoSize(2)
  const photos = await Promise.all(Array.from({ length: 6 }, () => storePhoto(device.services)))

  await createReadingPdf(buildReadingContent({ photos }), request)

  expect(listMegabyteCounts()).toEqual([4])
})

it("defines each distinct face once", async () => {
  const cards = [false, false, true].map((reversed, order) => buildCard({ order, reversed }))

  await createReadingPdf(buildReadingContent({ type: "three", cards }), request)

  expect(getHtml().match(/(id="|#)face-\d/g)).toEqual([
    'id="face-0',
    'id="face-1',
    "#face-0",
    "#face-0",
    "#face-1",
  ])
})

it.each([
  [{ tags: ["new moon"] }, "#new moon"],
  [{ querent: "Maya" }, "For Maya"],
  [{ isFavorite: true }, 'aria-label="Favourite"'],
  [{ followUpDate: "2027-02-01" }, "Look back</h4><p>1 February 2027"],
  [{ outcome: "2027-01-07\nI stayed" }, "<p>7 January 2027 · I stayed</p>"],
])("prints the field %j", async (fields, expected) => {
  await insertReading(device.database, fields)

  await createBookPdfs(null, request)

  expect(getHtml()).toContain(expected)
})

it("sets the page to the paper size", async () => {
  request.options.paperSize = "letter"

  await createReadingPdf(buildReadingContent(), request)

  expect(getHtml()).toContain("@page { size: letter;")
})
