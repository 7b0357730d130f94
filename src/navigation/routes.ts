import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  ParamListBase,
} from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { NewDeckFields } from "@/lib/decks/form"
import type { NewReadingOptions } from "@/lib/editor/formValues"
import type { CardTarget } from "@/lib/editor/pickerState"
import type { FaceTarget } from "@/lib/photos/faceTargets"
import type { CardReference } from "@/lib/records/cardIdentity"
import type { DeckReference } from "@/lib/records/deckIdentity"
import type { DeckStatus } from "@/lib/records/schemas/deck"
import type { Photo } from "@/lib/records/schemas/fields"
import type { ReadingSpread } from "@/lib/spreads/readingLayout"

export type TabParamList = {
  Home: undefined
  Journal: { searchText: string } | undefined
  Calendar: undefined
  Statistics: undefined
  Decks: { status: DeckStatus } | undefined
}

/** Without `spreadId` the spread is new, and starts as a copy of any `source`. */
export type SpreadDesignerParams = { spreadId?: string; source?: ReadingSpread }

/** The routes inside ReadingEditor, which share its form. */
export type EditorStackParamList = {
  /** `isNamingSpread` shows the name field of a custom spread that already has a name. */
  ReadingForm: { isNamingSpread: boolean } | undefined
  SpreadChooser: undefined
  EditorSpreadDesigner: SpreadDesignerParams | undefined
  CardPicker: CardTarget
  CardOptions: { cardId: string }
}

type ReadingEditorParams = NewReadingOptions & { readingId?: string; isOutcomeOnly?: boolean }

export type RootStackParamList = {
  Onboarding: NavigatorScreenParams<ParamListBase>
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  ReadingEditor:
    (ReadingEditorParams & Partial<NavigatorScreenParams<EditorStackParamList>>) | undefined
  /** A dormant reading is shown only with `isOpenedAfterSave`. */
  ReadingDetail: { readingId: string; isOpenedAfterSave?: boolean }
  /** With `targets`, the viewer offers to cut their faces from the photo. */
  PhotoViewer: { photos: Photo[]; initialIndex: number; targets?: FaceTarget[] }
  CardHistory: CardReference
  MeaningEditor: CardReference
  CardPhoto: { uri: string; targets: FaceTarget[] }
  /** The name and the system identify a typed or deleted deck. */
  DeckDetail: Partial<DeckReference>
  AddCards: DeckReference
  DeckEditor: (NewDeckFields & { deckId?: string }) | undefined
  SpreadDesigner: SpreadDesignerParams
  Paywall: { reason: "deckLimit" } | undefined
  Settings: undefined
  ProfileEditor: undefined
  SignIn: undefined
  Account: undefined
  RecentlyDeleted: undefined
  DataTransfer: undefined
  SpreadsheetImport: undefined
}

/** The arguments of `navigate` for any route of the root stack. */
export type RootRoute = {
  [Name in keyof RootStackParamList]: [name: Name, params: RootStackParamList[Name]]
}[keyof RootStackParamList]

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>

export type TabScreenProps<Route extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Route>,
  RootScreenProps<"Tabs">
>

export type EditorScreenProps<Route extends keyof EditorStackParamList> = CompositeScreenProps<
  NativeStackScreenProps<EditorStackParamList, Route>,
  RootScreenProps<"ReadingEditor">
>

export type EditorNavigation = EditorScreenProps<keyof EditorStackParamList>["navigation"]

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into useNavigation's type
    interface RootParamList extends RootStackParamList {}
  }
}
