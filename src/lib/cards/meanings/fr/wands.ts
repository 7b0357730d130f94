import type { SuitMeanings } from "../types"

export const wands: SuitMeanings<"wands"> = {
  ace_of_wands: {
    upright:
      "Une étincelle de désir ou d’inspiration, encore sans plan. Donne-lui de quoi brûler tant que l’envie est vive.",
    reversed:
      "L’idée est là, mais elle ne prend pas. Un manque d’énergie ou un mauvais moment n’en fait pas une mauvaise idée.",
    question: "Que brûles-tu de commencer ?",
  },
  two_of_wands: {
    upright:
      "Depuis un terrain sûr, tu entrevois quelque chose de plus grand. C’est l’heure de comparer les routes et de faire un plan.",
    reversed:
      "Un projet qui reste flou n’oblige à rien risquer. Pendant que tu balances, le confort décide peut-être à ta place.",
    question: "Qu’y a-t-il juste au-delà de ce que tu connais ?",
  },
  three_of_wands: {
    upright:
      "Les premiers pas sont faits et l’horizon s’élargit. Regarde loin, pendant que ce que tu as lancé suit son cours.",
    reversed:
      "Les résultats tardent, ou un obstacle n’était pas prévu. Ce contretemps peut servir à élargir ton champ de vision.",
    question: "Qu’as-tu déjà mis en mouvement ?",
  },
  four_of_wands: {
    upright:
      "Une étape est franchie, et cela se fête. Pose ton ouvrage et réunis les gens auprès de qui tu te sens chez toi.",
    reversed:
      "Le foyer est chahuté par des tensions ou une transition. De petits rituels familiers aident à reprendre pied.",
    question: "Où, et avec qui, te sens-tu chez toi ?",
  },
  five_of_wands: {
    upright:
      "Tout le monde veut avoir son mot à dire, et le ton monte. Se mesurer aux autres fait progresser, si nul ne cherche à blesser.",
    reversed:
      "La querelle s’est tue. C’est peut-être une vraie trêve, à moins qu’elle ne continue à l’intérieur de toi.",
    question: "Quel désaccord mérite d’être mis sur la table ?",
  },
  six_of_wands: {
    upright:
      "Tes efforts ont porté, et cela s’est remarqué. Accepte les compliments sans minimiser ce que tu as fait.",
    reversed:
      "Les bravos manquent, ou comptent un peu trop. Une réussite garde sa valeur même quand personne d’autre ne l’a vue.",
    question: "Qu’est-ce qui fait ta fierté, même sans témoin ?",
  },
  seven_of_wands: {
    upright:
      "On conteste ta position. Tenir bon demande du cran, et c’est plus facile en te rappelant pourquoi elle t’importe.",
    reversed:
      "Tout défendre à la fois épuise. On peut céder un peu de terrain, et certaines remarques n’étaient pas des attaques.",
    question: "Qu’est-ce qui vaut la peine d’être défendu ?",
  },
  eight_of_wands: {
    upright:
      "Tout s’accélère, les nouvelles fusent de part et d’autre. Avec un tel élan, inutile de compliquer les choses.",
    reversed:
      "Entre blocages et quiproquos, la précipitation ne fait qu’emmêler les fils. Relis ton message avant de l’envoyer.",
    question: "Quel rythme cela demande-t-il vraiment ?",
  },
  nine_of_wands: {
    upright:
      "Tu en as vu beaucoup et tu es toujours debout. Veille sur tes limites et garde du souffle pour la dernière ligne droite.",
    reversed:
      "À monter la garde si longtemps, on voit des menaces partout. La lassitude se fait parfois passer pour de la ténacité.",
    question: "De quoi te protèges-tu encore ?",
  },
  ten_of_wands: {
    upright:
      "De devoir en devoir, le fardeau est devenu lourd. Pouvoir tout porter ne veut pas dire que tout te revient.",
    reversed:
      "Tes épaules n’en peuvent plus. Le soulagement commence quand tu confies une charge, ou que tu la poses.",
    question: "Que portes-tu que d’autres pourraient prendre ?",
  },
  page_of_wands: {
    upright:
      "Une nouveauté pique ta curiosité. Suis-la avec l’enthousiasme des débuts, rien que pour voir où elle mène.",
    reversed:
      "Beaucoup d’idées, peu de patience, et le trac au dernier moment. Un petit essai en apprend plus qu’un énième projet.",
    question: "Qu’est-ce qui t’intrigue ces temps-ci ?",
  },
  knight_of_wands: {
    upright:
      "La passion veut de l’action et un brin d’aventure. L’audace met en route ce que trop de réflexion laissait à l’arrêt.",
    reversed:
      "Coups de sang et promesses hâtives flambent, puis retombent. Tant d’ardeur a besoin d’une cause à laquelle se tenir.",
    question: "Où finit ton audace, où commence l’imprudence ?",
  },
  queen_of_wands: {
    upright:
      "Une assurance chaleureuse, cela se communique. Quand tu prends ta place, les autres osent prendre la leur.",
    reversed:
      "La comparaison ronge la confiance, d’où la jalousie, les exigences ou l’envie de s’effacer. Reviens à ce qui t’anime.",
    question: "Quand te sens-tu le plus toi-même ?",
  },
  king_of_wands: {
    upright:
      "Mener, c’est voir le but d’ensemble et donner envie de l’atteindre. Indique la direction, puis fais confiance.",
    reversed:
      "Un grand dessein peut écraser les gens qui le portent. La barre est peut-être placée trop haut pour tout le monde.",
    question: "Quel exemple donnes-tu ?",
  },
}
