import type { LenormandMeanings } from "../types"

export const lenormand: LenormandMeanings = {
  lenormand_rider: {
    upright:
      "Une nouvelle, une visite ou tout ce qui met les choses en mouvement. Les cartes voisines suggèrent de quoi il s’agit.",
    question: "Quelle nouvelle espères-tu ?",
  },
  lenormand_clover: {
    upright:
      "Un petit coup de chance, une occasion à saisir au vol. C’est léger et bref, à goûter sans trop réfléchir.",
    question: "Quelle a été la bonne surprise du jour ?",
  },
  lenormand_ship: {
    upright:
      "Le voyage, le commerce et l’appel du lointain. Cela vaut pour toute entreprise qui t’éloigne de tes habitudes.",
    question: "Où t’emmènent tes envies d’ailleurs ?",
  },
  lenormand_house: {
    upright:
      "Le foyer, la famille et la vie privée : le lieu et les gens avec qui tu peux fermer la porte et te sentir à l’abri.",
    question: "Qu’est-ce qui fait d’un lieu ton chez-toi ?",
  },
  lenormand_tree: {
    upright:
      "Tout ce qui pousse lentement et s’enracine loin. La tradition y voit la santé, la vitalité et le temps long.",
    question: "Où sont tes racines ?",
  },
  lenormand_clouds: {
    upright:
      "Le doute et la confusion brouillent la vue. Comme le mauvais temps, ce genre de trouble est de nature passagère.",
    question: "Qu’est-ce qui reste flou, au juste ?",
  },
  lenormand_snake: {
    upright:
      "La route louvoie entre complications, tentations et arrière-pensées. Le détour est parfois le choix le plus habile.",
    question: "Qu’est-ce qui complique inutilement les choses ?",
  },
  lenormand_coffin: {
    upright:
      "Quelque chose a pris fin ou s’est immobilisé. Fais-lui de vrais adieux et accorde-toi le temps du deuil.",
    question: "À quoi est-il temps de dire adieu ?",
  },
  lenormand_bouquet: {
    upright:
      "Un cadeau, un compliment ou une invitation. Ce sont ces attentions qui donnent du charme à la vie ensemble.",
    question: "À qui pourrais-tu faire plaisir ?",
  },
  lenormand_scythe: {
    upright:
      "Une coupure nette ou une décision rapide. Le geste qui met fin à une chose est aussi celui qui fait la récolte.",
    question: "Où vaudrait-il mieux trancher net ?",
  },
  lenormand_whip: {
    upright:
      "Les disputes, et tout ce qui repasse sans fin au même endroit. La répétition peut t’user comme elle peut t’entraîner.",
    question: "Quelle dispute rejoues-tu sans cesse ?",
  },
  lenormand_birds: {
    upright:
      "Bavardages, appels et petite nervosité, souvent à deux. Il se dit beaucoup de choses, et toutes ne comptent pas.",
    question: "Quelle conversation te trotte encore dans la tête ?",
  },
  lenormand_child: {
    upright:
      "Une chose neuve et encore petite, ou une personne très jeune. Il lui faut du jeu, de la patience et peu d’exigences.",
    question: "Où pourrais-tu mettre un peu plus de jeu ?",
  },
  lenormand_fox: {
    upright:
      "Reste sur tes gardes, car quelqu’un sert peut-être d’abord ses intérêts. Il peut aussi s’agir du travail quotidien.",
    question: "Où faudrait-il y regarder à deux fois ?",
  },
  lenormand_bear: {
    upright:
      "La puissance et les ressources, ou la personne qui les détient, en famille ou au travail. Sa protection peut aussi peser.",
    question: "Que fais-tu du pouvoir que tu as ?",
  },
  lenormand_stars: {
    upright:
      "L’espoir par temps clair. Un vœu ou un idéal te sert de repère, même s’il se trouve encore très loin.",
    question: "Qu’est-ce qui te sert de boussole ?",
  },
  lenormand_stork: {
    upright:
      "Un changement, le plus souvent heureux : déménagement, nouveau rôle, nouvelle saison de la vie. Écoute ton envie de bouger.",
    question: "Quel changement embellirait ton quotidien ?",
  },
  lenormand_dog: {
    upright:
      "Une amitié fidèle, un soutien sur lequel compter. Cette confiance se bâtit en étant là, jour après jour.",
    question: "Qui a toujours été à tes côtés ?",
  },
  lenormand_tower: {
    upright:
      "Les institutions, l’administration et la vue d’en haut. Se tenir à part donne du recul, et parfois de la solitude.",
    question: "Que vois-tu en prenant de la hauteur ?",
  },
  lenormand_garden: {
    upright:
      "La vie en société : fêtes, réseaux et cercles élargis. C’est là que tu rencontres du monde et que l’on te voit.",
    question: "Quel visage montres-tu en public ?",
  },
  lenormand_mountain: {
    upright:
      "Un gros obstacle, qui retarde. Qu’on le gravisse ou qu’on le contourne, l’endurance compte plus que la vitesse.",
    question: "Qu’est-ce qui te barre vraiment la route ?",
  },
  lenormand_crossroads: {
    upright:
      "Plusieurs directions sont ouvertes, et le choix t’appartient. Cette liberté suppose de renoncer aux autres voies.",
    question: "Vers quelle option tes pensées reviennent-elles ?",
  },
  lenormand_mice: {
    upright:
      "De petites pertes et un stress tenace grignotent quelque chose. On le remarque à peine, jusqu’au jour où l’on fait le total.",
    question: "Qu’est-ce qui use ton énergie en silence ?",
  },
  lenormand_heart: {
    upright:
      "L’amour, l’affection et tout ce qui te passionne. Les cartes alentour indiquent vers quoi se tourne cette chaleur.",
    question: "À qui, ou à quoi, tiens-tu le plus en ce moment ?",
  },
  lenormand_ring: {
    upright:
      "Une promesse, une union ou un contrat qui engage. On peut y lire aussi un cycle, une boucle qui se referme.",
    question: "Quelle promesse referais-tu aujourd’hui ?",
  },
  lenormand_book: {
    upright:
      "Une chose reste inconnue, parce qu’on la tient secrète ou qu’elle demande de l’étude. Le savoir s’ouvre page après page.",
    question: "Qu’aimerais-tu mieux comprendre ?",
  },
  lenormand_letter: {
    upright:
      "Tout ce qui s’écrit, du petit mot au document officiel. Une fois les choses noir sur blanc, on peut les relire à tête reposée.",
    question: "Qu’est-ce qui serait plus facile à écrire qu’à dire ?",
  },
  lenormand_man: {
    upright:
      "C’est toi, si tu te reconnais dans cette carte. Sinon, c’est quelqu’un qui compte ici : un compagnon, un frère, un ami.",
    question: "À qui penses-tu d’abord, et quel rôle joue-t-il ?",
  },
  lenormand_woman: {
    upright:
      "Elle est au centre de la question. Ce peut être toi, ou bien une compagne, une sœur, une collègue.",
    question: "À quoi ressemble la situation, vue par elle ?",
  },
  lenormand_lily: {
    upright:
      "La paix qui vient avec la maturité, et une sensualité sans hâte. Parfois aussi une personne âgée, riche d’expérience.",
    question: "Qu’est-ce qui est devenu plus simple avec les années ?",
  },
  lenormand_sun: {
    upright:
      "Succès, énergie et confiance. C’est l’une des cartes les plus lumineuses du jeu, et elle réchauffe ses voisines.",
    question: "Sur quelle réussite pourrais-tu t’appuyer ?",
  },
  lenormand_moon: {
    upright:
      "Ta vie intérieure, faite d’émotions et d’intuitions, et le désir que l’on reconnaisse ce que tu es et ce que tu fais.",
    question: "Qu’aimerais-tu que l’on apprécie chez toi ?",
  },
  lenormand_key: {
    upright:
      "Une solution, une porte qui s’ouvre ou un instant de certitude. Elle souligne l’importance de ce qui se trouve à côté.",
    question: "Qu’est-ce qui ne fait déjà plus de doute pour toi ?",
  },
  lenormand_fish: {
    upright:
      "L’argent, les affaires et tout ce qui circule. Il est question d’échanges, et de ce que l’abondance veut dire pour toi.",
    question: "En quoi ta vie te semble-t-elle riche ?",
  },
  lenormand_anchor: {
    upright:
      "La stabilité, souvent dans le travail, acquise à force de persévérer. Ce qui te maintient peut aussi te retenir.",
    question: "Dans quoi vaut-il la peine de persévérer ?",
  },
  lenormand_cross: {
    upright:
      "Un fardeau ou une épreuve qui te demande beaucoup. S’y ajoute la foi, ou tout ce qui donne un sens aux jours difficiles.",
    question: "Qu’est-ce qui t’aide à porter ce que tu ne peux changer ?",
  },
}
