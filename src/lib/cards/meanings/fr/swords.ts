import type { SuitMeanings } from "../types"

export const swords: SuitMeanings<"swords"> = {
  ace_of_swords: {
    upright:
      "Une idée nette tranche dans la confusion. Une fois la vérité dite en mots simples, tu sais sur quoi t’appuyer.",
    reversed:
      "Les idées s’embrouillent et les mots dépassent la pensée. Vérifie les faits avant d’en tirer une conclusion.",
    question: "Comment le dirais-tu en une seule phrase sincère ?",
  },
  two_of_swords: {
    upright:
      "Deux options pèsent le même poids, alors tu restes immobile, sur la réserve. Ce calme ne tient qu’à l’absence de choix.",
    reversed:
      "La décision presse, et chaque avis de plus ajoute au brouhaha. Commence par regarder en face ce que tu sais déjà.",
    question: "Quelle décision évites-tu de regarder ?",
  },
  three_of_swords: {
    upright:
      "Une vérité dure a touché là où ça fait mal. La peine a besoin d’être ressentie et nommée ; le reste peut attendre.",
    reversed:
      "Une vieille blessure se referme, même si elle reste sensible. Le pardon, si tu en veux, peut aller à ton rythme.",
    question: "Sur quelle peine faudrait-il mettre des mots ?",
  },
  four_of_swords: {
    upright:
      "Fais halte et laisse ton esprit se taire. Le repos fait partie du chemin, et le problème peut rester où il est.",
    reversed:
      "Tu ne tiens pas en place : soit la pause a assez duré, soit elle n’a jamais eu lieu. Reprends par petites étapes.",
    question: "Qu’est-ce qui te repose vraiment ?",
  },
  five_of_swords: {
    upright:
      "Certaines disputes coûtent trop cher à gagner. Au jeu du chacun pour soi, même la victoire laisse un goût amer.",
    reversed:
      "Après le conflit restent le remords et la rancune. La réparation commence quand quelqu’un renonce au dernier mot.",
    question: "Qu’est-ce qui compte ici plus que d’avoir raison ?",
  },
  six_of_swords: {
    upright:
      "Une traversée, des temps agités vers des jours plus calmes. Tourner la page peut être sage et serrer un peu le cœur.",
    reversed:
      "Le poids du passé empêche de quitter la rive. Il y a peut-être une chose à régler ou à laisser là avant d’avancer.",
    question: "Que veux-tu emporter, et que veux-tu laisser ?",
  },
  seven_of_swords: {
    upright:
      "Quelqu’un agit en solo et sans bruit, par l’astuce plus que par la force. De la stratégie à la triche, la marge est mince.",
    reversed:
      "Un prétexte ne tient plus, peut-être un de ceux que tu te racontes. Avouer fatigue souvent moins que donner le change.",
    question: "Que gardes-tu pour toi, et pourquoi ?",
  },
  eight_of_swords: {
    upright:
      "Tu as l’impression de ne plus pouvoir bouger. Certaines de ces limites sont réelles, d’autres n’ont jamais été testées.",
    reversed:
      "Penser autrement fait apparaître une issue. Un seul petit choix bien à toi prouve que tu peux encore agir.",
    question: "Quel « je ne peux pas » n’as-tu jamais vérifié ?",
  },
  nine_of_swords: {
    upright:
      "Les soucis tournent en rond et enflent, surtout la nuit. L’angoisse est réelle, même quand ce qu’elle raconte est faux.",
    reversed:
      "Une crainte pèse moins une fois dite. Le grand jour et une personne de confiance aident à la ramener à sa vraie taille.",
    question: "À qui pourrais-tu confier ce qui t’empêche de dormir ?",
  },
  ten_of_swords: {
    upright:
      "C’est fini, et rien ne sert de l’enjoliver. Toucher le fond a un seul mérite : tu peux cesser de lutter.",
    reversed:
      "Tu as traversé ce qui ressemblait à la fin de tout. Relève-toi doucement et remarque ce qui recommence à faire du bien.",
    question: "Quel combat pourrais-tu cesser maintenant ?",
  },
  page_of_swords: {
    upright:
      "Un esprit vif veut savoir ce qu’il en est vraiment. Pose la question qui dérange et mets ton idée à l’essai.",
    reversed:
      "On parle plus vite qu’on ne sait, et la curiosité frôle l’indiscrétion. Vérifie une histoire avant de la répéter.",
    question: "Que pourrais-tu demander au lieu de le supposer ?",
  },
  knight_of_swords: {
    upright:
      "L’objectif est clair, tu vas droit au but. Quand le temps presse, l’ambition et le franc-parler ouvrent la voie.",
    reversed:
      "Foncer sans plan fait de la casse. Une remarque brusque peut être exacte et ne convaincre personne.",
    question: "Qu’est-ce qui presse, et qu’est-ce qui en a juste l’air ?",
  },
  queen_of_swords: {
    upright:
      "L’expérience t’a appris à voir clair et à penser par toi-même. Parler franchement est une marque de respect.",
    reversed:
      "Les déceptions peuvent rendre sévère un esprit lucide. La distance qui protège des coups prive aussi de chaleur.",
    question: "Comment le dire avec franchise et douceur à la fois ?",
  },
  king_of_swords: {
    upright:
      "Prends du recul, raisonne jusqu’au bout et décide selon tes principes. L’intégrité, c’est te les appliquer aussi.",
    reversed:
      "Sans empathie, la logique se raidit et l’autorité ne sert plus qu’à s’imposer. Garde en tête que tu peux te tromper.",
    question: "Au nom de quel principe veux-tu décider ?",
  },
}
