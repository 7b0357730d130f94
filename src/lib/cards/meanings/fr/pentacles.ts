import type { SuitMeanings } from "../types"

export const pentacles: SuitMeanings<"pentacles"> = {
  ace_of_pentacles: {
    upright:
      "Une occasion concrète, petite comme une graine. Avec du temps et une bonne terre, il peut en sortir du solide.",
    reversed:
      "Une chance file, ou manque d’une base assez ferme. Avant de réessayer, regarde ce qui a fait défaut.",
    question: "Quel est le premier pas concret ?",
  },
  two_of_pentacles: {
    upright:
      "Plusieurs choses te réclament tour à tour. Avec de la souplesse et le bon tempo, on arrive à les mener de front.",
    reversed:
      "Un engagement de trop, et tout commence à t’échapper. Mieux vaut choisir quoi mettre de côté que courir après tout.",
    question: "Que pourrais-tu rayer de ta liste cette semaine ?",
  },
  three_of_pentacles: {
    upright:
      "Le bel ouvrage naît de talents différents mis en commun. Apporte ton métier et apprends de celui des autres.",
    reversed:
      "Chacun avance de son côté, et le résultat s’en ressent. Il faut d’abord s’entendre sur ce que l’on construit.",
    question: "Qui sait faire ce que tu ne sais pas faire ?",
  },
  four_of_pentacles: {
    upright:
      "Garder ce que l’on a rassure. La stabilité mérite d’être protégée, mais un poing fermé ne peut rien recevoir.",
    reversed:
      "La main se crispe jusqu’à l’avarice, ou s’ouvre à la générosité. Lâcher prise s’apprend sur de petites choses.",
    question: "De quoi as-tu besoin pour te sentir en sécurité ?",
  },
  five_of_pentacles: {
    upright:
      "Les temps durs le sont deux fois plus quand on se sent à l’écart. Il n’y a aucune honte à être dans le besoin.",
    reversed:
      "La mauvaise passe s’adoucit, ou un refuge est plus proche qu’il n’y paraît. Accepter l’aide n’appartient qu’à toi.",
    question: "Quelle aide as-tu du mal à demander ?",
  },
  six_of_pentacles: {
    upright:
      "Le temps, l’attention et l’aide vont de qui en a vers qui en manque. On se trouve tour à tour des deux côtés.",
    reversed:
      "Un cadeau sous conditions ressemble fort à une dette. Ouvre l’œil si les dons vont toujours dans le même sens.",
    question: "T’est-il plus facile de donner ou de recevoir ?",
  },
  seven_of_pentacles: {
    upright:
      "Tu as semé, et la pousse prend son temps. Arrête-toi pour faire le point, sans tirer sur les tiges.",
    reversed:
      "Tant d’efforts pour une si maigre récolte, c’est rageant. Le temps déjà passé ne t’oblige pas à continuer à l’identique.",
    question: "Qu’est-ce qui mérite encore ta patience ?",
  },
  eight_of_pentacles: {
    upright:
      "La maîtrise vient en refaisant le même geste, un peu mieux chaque fois. Soigner les détails procure un plaisir discret.",
    reversed:
      "À force de fignoler, ou de faire sans y penser, la tâche a perdu son sens. Rappelle-toi à quoi elle sert.",
    question: "En quoi aimerais-tu progresser ?",
  },
  nine_of_pentacles: {
    upright:
      "Tu as gagné un certain confort et la liberté d’en jouir à ta guise. Ta propre compagnie fait partie de la récompense.",
    reversed:
      "Entretenir une belle vie, ou sa façade, laisse peu de temps pour la vivre. Peut-être repose-t-elle aussi trop sur autrui.",
    question: "Qu’as-tu mérité sans en avoir encore profité ?",
  },
  ten_of_pentacles: {
    upright:
      "Certaines choses durent plus qu’une vie : une maison, une famille, une manière de faire. Tu les reçois et tu les transmets.",
    reversed:
      "Querelles de famille ou vieux devoirs ébranlent ce qui semblait acquis. À toi de voir quelles traditions tu prolonges.",
    question: "Qu’aimerais-tu transmettre ?",
  },
  page_of_pentacles: {
    upright:
      "Un début prometteur, où l’on étudie et met la main à la pâte. Être novice est un très bon point de départ.",
    reversed:
      "Le but reste un rêve tant que la première tâche est remise à demain. Dix minutes de pratique aident à se recentrer.",
    question: "Que veux-tu apprendre sur le tas ?",
  },
  knight_of_pentacles: {
    upright:
      "Lentement, sûrement, et sans rien bâcler. Une routine qui résiste aux jours gris mène plus loin qu’un coup de collier.",
    reversed:
      "La routine est devenue ornière, et la prudence, un frein. Changer une seule habitude fait déjà entrer de l’air.",
    question: "Lesquelles de tes habitudes te servent encore ?",
  },
  queen_of_pentacles: {
    upright:
      "L’affection se fait concrète : un repas, une pièce chaude, un souci réglé sans bruit. Tu fais beaucoup avec ce que tu as.",
    reversed:
      "À te tracasser pour tout le monde, tu passes toujours après. Accorde-toi les égards que tu as pour tes invités.",
    question: "Quel plaisir simple te ferait du bien aujourd’hui ?",
  },
  king_of_pentacles: {
    upright:
      "La constance a apporté l’aisance, et avec elle des responsabilités. Veille à ce que d’autres puissent s’y appuyer aussi.",
    reversed:
      "Posséder et contrôler ont pris la place de la confiance. Tu vaux davantage que tout ce que tu as à montrer.",
    question: "De quoi pourrais-tu faire profiter les autres ?",
  },
}
