import type { SuitMeanings } from "../types"

export const cups: SuitMeanings<"cups"> = {
  ace_of_cups: {
    upright:
      "Le cœur s’ouvre à l’affection, à la compassion ou à un amour naissant. Autorise-toi à recevoir autant qu’à donner.",
    reversed:
      "L’émotion reste bloquée, ou il semble n’y avoir plus rien à offrir. Une part de ta tendresse te revient de droit.",
    question: "Qu’est-ce qui t’a fait chaud au cœur récemment ?",
  },
  two_of_cups: {
    upright:
      "Deux êtres se rencontrent à égalité, et le courant passe. En couple comme en amitié, le lien vit de réciprocité.",
    reversed:
      "Un malentendu ou un échange inégal a creusé un écart. Une phrase sincère suffit parfois à amorcer le rapprochement.",
    question: "Qui fait la moitié du chemin vers toi ?",
  },
  three_of_cups: {
    upright:
      "La joie grandit quand on la partage. L’amitié, une grande tablée et une raison de trinquer nourrissent aussi.",
    reversed:
      "Commérages, excès ou mise à l’écart gâtent la meilleure des bandes. Observe ton humeur sur le chemin du retour.",
    question: "Quelle compagnie te fait du bien ?",
  },
  four_of_cups: {
    upright:
      "Rien ne te tente vraiment, et tu rentres en toi. C’est parfois nécessaire, mais une offre passe alors vite inaperçue.",
    reversed:
      "L’envie se réveille après un passage à vide. Dire oui à une petite chose est une bonne façon de renouer avec le reste.",
    question: "Quelle proposition as-tu à peine regardée ?",
  },
  five_of_cups: {
    upright:
      "Une perte ou un regret prend toute la place, et ce chagrin est légitime. Ce qui demeure peut attendre ton regard.",
    reversed:
      "La peine laisse entrer un peu de réconfort. On peut faire la paix avec le passé tout en l’ayant voulu différent.",
    question: "Qu’est-ce qui te manque, et qu’est-ce qui reste ?",
  },
  six_of_cups: {
    upright:
      "Un doux souvenir ou une gentillesse ramène au temps de l’insouciance. Certains bonheurs d’alors sont encore à ta taille.",
    reversed:
      "De loin, le passé paraît si beau qu’on voudrait y habiter. Emportes-en le meilleur et continue de grandir.",
    question: "Qu’adorais-tu dans ton enfance ?",
  },
  seven_of_cups: {
    upright:
      "Tant de possibles, et tous scintillent. Rêve à ton aise, en sachant que certains souhaits ne sont beaux que de loin.",
    reversed:
      "Les mirages se dissipent et les vraies options se comptent sur une main. Savoir ce qui prime aide à trancher.",
    question: "Quel souhait résisterait à un mardi ordinaire ?",
  },
  eight_of_cups: {
    upright:
      "Ce qui te tenait à cœur ne te comble plus. Partir en quête de sens peut être à la fois triste et juste.",
    reversed:
      "Un pied dehors, un pied dedans, tu t’attardes sur le seuil. Reste à savoir si c’est l’amour ou la peur qui te retient.",
    question: "Que cherches-tu que tu ne trouves pas ici ?",
  },
  nine_of_cups: {
    upright:
      "Le contentement, c’est avoir ce qu’on souhaitait et s’en rendre compte. Savoure, et laisse venir la gratitude.",
    reversed:
      "Un vœu exaucé laisse parfois un drôle de vide. En reprendre davantage apaise rarement le besoin qui se cache dessous.",
    question: "Qu’est-ce qui te comble pour de bon ?",
  },
  ten_of_cups: {
    upright:
      "Le bonheur paisible d’être parmi les tiens, famille de sang ou de cœur. Il se voit surtout dans les jours ordinaires.",
    reversed:
      "Les liens proches se tendent, peut-être sous le poids d’un idéal. Une vraie intimité supporte les mauvais jours.",
    question: "Que veut dire la famille pour toi aujourd’hui ?",
  },
  page_of_cups: {
    upright:
      "Un sentiment tendre, un rêve étrange ou un mot doux te fait signe. Laisse-toi surprendre avant de vouloir l’expliquer.",
    reversed:
      "Quand tout égratigne, il est tentant de fuir dans la rêverie. Une émotion timide a surtout besoin d’une oreille sûre.",
    question: "Quel sentiment oses-tu à peine montrer ?",
  },
  knight_of_cups: {
    upright:
      "Le cœur mène la danse : une invitation, un geste romantique, un idéal à suivre. Ce que tu ressens demande à être offert.",
    reversed:
      "Belles paroles et humeur changeante offrent peu d’appui. La désillusion montre où le rêve s’écarte des faits.",
    question: "Comment pourrais-tu exprimer ce que tu ressens ?",
  },
  queen_of_cups: {
    upright:
      "Écouter vraiment, c’est déjà prendre soin. Tu peux partager l’émotion de quelqu’un sans avoir rien à réparer.",
    reversed:
      "Les émotions des autres ont submergé les tiennes. On aide mieux en sachant où finit l’autre et où l’on commence.",
    question: "Dans ce que tu ressens, qu’est-ce qui est à toi ?",
  },
  king_of_cups: {
    upright:
      "Ressentir fort et garder son calme est une forme de sagesse. Elle trouve les mots qui apaisent quand les esprits s’échauffent.",
    reversed:
      "Une surface lisse peut cacher bien des remous. Ce qu’on refoule ressort volontiers en froideur ou en pression sourde.",
    question: "Comment garder ton calme sans te fermer ?",
  },
}
