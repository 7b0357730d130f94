import anchor from "@lucide/icons/icons/anchor"
import bird from "@lucide/icons/icons/bird"
import cloudLightning from "@lucide/icons/icons/cloud-lightning"
import cloudRain from "@lucide/icons/icons/cloud-rain"
import compass from "@lucide/icons/icons/compass"
import doorOpen from "@lucide/icons/icons/door-open"
import droplet from "@lucide/icons/icons/droplet"
import earth from "@lucide/icons/icons/earth"
import eye from "@lucide/icons/icons/eye"
import feather from "@lucide/icons/icons/feather"
import fish from "@lucide/icons/icons/fish"
import flame from "@lucide/icons/icons/flame"
import gem from "@lucide/icons/icons/gem"
import heart from "@lucide/icons/icons/heart"
import hourglass from "@lucide/icons/icons/hourglass"
import house from "@lucide/icons/icons/house"
import keyRound from "@lucide/icons/icons/key-round"
import leaf from "@lucide/icons/icons/leaf"
import moonStar from "@lucide/icons/icons/moon-star"
import mountainSnow from "@lucide/icons/icons/mountain-snow"
import rose from "@lucide/icons/icons/rose"
import shell from "@lucide/icons/icons/shell"
import snowflake from "@lucide/icons/icons/snowflake"
import sprout from "@lucide/icons/icons/sprout"
import sunrise from "@lucide/icons/icons/sunrise"
import treeDeciduous from "@lucide/icons/icons/tree-deciduous"
import wavesHorizontal from "@lucide/icons/icons/waves-horizontal"
import wind from "@lucide/icons/icons/wind"

import type { Hue } from "@/lib/theme/tokens"
import { splitFoldedWords } from "@/lib/utils/text"

import type { Emblem } from "./drawing/shape"
import { DRAWN_EMBLEMS } from "./drawnEmblems"

type WordEmblem = {
  emblem: Emblem
  hues: readonly [Hue, ...Hue[]]
  /** Folded words in English, German, Spanish and French, separated by spaces. */
  words: string
}

const NIGHT_HUES = ["violet", "blue", "slate"] as const
const FIRE_HUES = ["orange", "pink"] as const
const WATER_HUES = ["teal", "blue"] as const
const EARTH_HUES = ["green", "teal"] as const

export const WORD_EMBLEMS: WordEmblem[] = [
  {
    emblem: moonStar,
    hues: NIGHT_HUES,
    words: "moon moonlight lunar night mond vollmond neumond nacht luna noche lune nuit",
  },
  {
    emblem: DRAWN_EMBLEMS.eightPointedStar,
    hues: NIGHT_HUES,
    words: "star stars stern sterne estrella estrellas etoile etoiles",
  },
  {
    emblem: DRAWN_EMBLEMS.sun,
    hues: FIRE_HUES,
    words: "sun summer sonne sommer sol verano soleil",
  },
  {
    emblem: sunrise,
    hues: FIRE_HUES,
    words: "dawn sunrise morning morgenrote sonnenaufgang amanecer alba aube aurore",
  },
  {
    emblem: flame,
    hues: FIRE_HUES,
    words: "fire flame ember candle feuer flamme kerze fuego llama feu bougie",
  },
  {
    emblem: wavesHorizontal,
    hues: WATER_HUES,
    words:
      "river ocean sea tide wave waves lake coast fluss meer ozean welle kuste rio mar oceano ola lago costa riviere fleuve mer maree lac",
  },
  { emblem: droplet, hues: WATER_HUES, words: "water waters wasser quelle agua eau" },
  { emblem: cloudRain, hues: WATER_HUES, words: "rain regen lluvia pluie" },
  {
    emblem: cloudLightning,
    hues: NIGHT_HUES,
    words: "storm thunder lightning sturm gewitter blitz tormenta rayo orage tempete",
  },
  { emblem: wind, hues: WATER_HUES, words: "wind breath air atem luft viento aire vent souffle" },
  {
    emblem: snowflake,
    hues: WATER_HUES,
    words: "snow winter frost schnee nieve invierno neige hiver",
  },
  {
    emblem: mountainSnow,
    hues: EARTH_HUES,
    words: "mountain mountains summit berg gipfel montana cumbre montagne sommet",
  },
  {
    emblem: treeDeciduous,
    hues: EARTH_HUES,
    words: "tree oak forest baum eiche wald arbol roble bosque arbre chene foret",
  },
  {
    emblem: sprout,
    hues: EARTH_HUES,
    words: "seed sprout growth samen wachstum semilla crecimiento graine croissance",
  },
  {
    emblem: leaf,
    hues: EARTH_HUES,
    words:
      "leaf autumn nature plants botanical blatt herbst natur pflanzen hoja otono naturaleza plantas feuille automne plantes",
  },
  { emblem: rose, hues: FIRE_HUES, words: "rose flower blossom bloom blume blute rosa flor fleur" },
  { emblem: earth, hues: EARTH_HUES, words: "earth world erde welt tierra mundo terre monde" },
  {
    emblem: bird,
    hues: WATER_HUES,
    words:
      "bird raven crow dove owl wren vogel rabe taube eule pajaro cuervo paloma buho oiseau corbeau colombe hibou",
  },
  { emblem: feather, hues: WATER_HUES, words: "feather angel feder engel pluma plume ange" },
  {
    emblem: DRAWN_EMBLEMS.butterfly,
    hues: FIRE_HUES,
    words: "butterfly moth schmetterling mariposa papillon",
  },
  { emblem: DRAWN_EMBLEMS.fox, hues: FIRE_HUES, words: "fox wolf fuchs zorro lobo renard loup" },
  { emblem: DRAWN_EMBLEMS.bear, hues: EARTH_HUES, words: "bear oso" },
  { emblem: DRAWN_EMBLEMS.snake, hues: EARTH_HUES, words: "snake serpent schlange serpiente" },
  { emblem: fish, hues: WATER_HUES, words: "fish salmon fisch pez poisson" },
  {
    emblem: shell,
    hues: WATER_HUES,
    words: "shell spiral muschel spirale concha espiral coquillage",
  },
  { emblem: anchor, hues: WATER_HUES, words: "anchor harbour anker hafen ancla ancre" },
  { emblem: keyRound, hues: NIGHT_HUES, words: "key schlussel llave cle clef" },
  {
    emblem: doorOpen,
    hues: FIRE_HUES,
    words: "door doorway gate threshold tur schwelle puerta umbral porte seuil",
  },
  { emblem: house, hues: FIRE_HUES, words: "home house haus zuhause casa hogar maison foyer" },
  {
    emblem: compass,
    hues: EARTH_HUES,
    words: "journey path compass reise pfad kompass viaje camino brujula voyage chemin boussole",
  },
  {
    emblem: DRAWN_EMBLEMS.lantern,
    hues: NIGHT_HUES,
    words: "lantern light laterne licht farol luz lanterne lumiere",
  },
  { emblem: heart, hues: FIRE_HUES, words: "heart love herz liebe corazon amor coeur amour" },
  { emblem: eye, hues: NIGHT_HUES, words: "eye vision intuition auge ojo intuicion oeil" },
  { emblem: gem, hues: NIGHT_HUES, words: "crystal gem kristall cristal" },
  {
    emblem: hourglass,
    hues: NIGHT_HUES,
    words: "time patience zeit geduld tiempo paciencia temps",
  },
]

const EMBLEMS_BY_WORD = new Map(
  WORD_EMBLEMS.flatMap(entry => entry.words.split(" ").map(word => [word, entry] as const)),
)

/** The emblem of the first word in `name` that has one. */
export function findWordEmblem(name: string): WordEmblem | undefined {
  return splitFoldedWords(name)
    .map(word => EMBLEMS_BY_WORD.get(word))
    .find(entry => entry !== undefined)
}
