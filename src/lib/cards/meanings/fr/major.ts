import type { MajorMeanings } from "../types"

export const major: MajorMeanings = {
  the_fool: {
    upright:
      "Quelque chose commence, sans qu’on en connaisse la fin. La curiosité et un peu de confiance suffisent au premier pas.",
    reversed:
      "On peut manquer un départ à force d’hésiter, ou faute d’avoir réfléchi. Vois ce qui te ressemble le plus en ce moment.",
    question: "Que tenterais-tu si tu avais le droit de rater ?",
  },
  the_magician: {
    upright:
      "Tu as le savoir-faire et les moyens de donner corps à une idée. Choisis un seul but et accorde-lui toute ton attention.",
    reversed:
      "Un talent dort ou s’éparpille. Méfie-toi aussi des beaux discours qui sonnent creux, y compris des tiens.",
    question: "Lequel de tes talents attend son heure ?",
  },
  the_high_priestess: {
    upright:
      "On sait certaines choses avant de pouvoir les expliquer. L’intuition parle bas : offre-lui du silence et du temps.",
    reversed:
      "Le bruit, les non-dits ou l’avis des autres couvrent ta petite voix. Elle est toujours là, sous les doutes.",
    question: "Que sais-tu sans pouvoir dire pourquoi ?",
  },
  the_empress: {
    upright:
      "Les êtres et les idées s’épanouissent quand on les soigne sans compter. Nourris ce que tu aimes et savoure ce qui pousse.",
    reversed:
      "Les soins sont mal répartis : les autres en reçoivent à étouffer, et il ne reste presque rien pour toi.",
    question: "Qu’est-ce qui réclame tes soins en ce moment ?",
  },
  the_emperor: {
    upright:
      "Des règles claires et une main sûre rassurent. Prends en charge ce qui te revient et donne-lui un cadre solide.",
    reversed:
      "L’ordre a tourné au contrôle, ou bien il fait défaut. Une bonne limite tient bon tout en laissant respirer.",
    question: "Lesquelles de tes règles protègent vraiment quelque chose ?",
  },
  the_hierophant: {
    upright:
      "D’autres sont passés par là. Un enseignement, une tradition ou un rite partagé offre des repères et une place parmi eux.",
    reversed:
      "Ce qu’on t’a appris ne cadre peut-être plus avec ce que tu vis. Tu as le droit de contester l’usage et de faire à ta façon.",
    question: "De qui tiens-tu ce qui te guide encore ?",
  },
  the_lovers: {
    upright:
      "Aimer, c’est aussi choisir. Le oui vient sans réserve quand tes sentiments et tes valeurs vont dans le même sens.",
    reversed:
      "Deux personnes, ou deux parts de toi, veulent des choses différentes. Tant que le choix attend, tout reste bancal.",
    question: "À quoi peux-tu dire oui de tout ton cœur ?",
  },
  the_chariot: {
    upright:
      "La volonté fait tirer ensemble des élans contraires. Avec un cap bien net, tes efforts te font vraiment avancer.",
    reversed:
      "Passer en force ne sert à rien quand le cap est perdu. Ralentis juste assez pour reprendre les rênes.",
    question: "Où vas-tu, et qui a choisi ce cap ?",
  },
  strength: {
    upright:
      "Le courage sait être doux. La peur et la colère s’apprivoisent mieux par la patience que par la lutte.",
    reversed:
      "La fatigue met les nerfs à vif et entame la confiance. Un jour de flottement n’enlève rien à ton courage.",
    question: "Où la douceur ferait-elle mieux que la poigne ?",
  },
  the_hermit: {
    upright:
      "À l’écart du bruit, tu t’entends de nouveau penser. Certaines réponses se cherchent lentement, dans la solitude.",
    reversed:
      "De la solitude à l’isolement, il n’y a qu’un pas. Si le silence ne te fait plus de bien, rouvre ta porte à quelqu’un.",
    question: "À quoi penses-tu quand personne n’a besoin de toi ?",
  },
  wheel_of_fortune: {
    upright:
      "La vie a ses cycles, et le hasard s’en mêle. Dans un tournant, il te reste à choisir ta façon de le prendre.",
    reversed:
      "Un revers, ou la même histoire qui recommence. Résister au changement fatigue souvent plus que de l’accompagner.",
    question: "Qu’est-ce qui revient sans cesse dans ta vie ?",
  },
  justice: {
    upright:
      "Regarde les faits et écoute les deux parties. Être équitable, c’est aussi reconnaître ta part dans ce qui arrive.",
    reversed:
      "On juge ici trop durement, ou l’on excuse trop vite. Cherche le morceau de l’histoire qui n’a pas été raconté.",
    question: "Qu’en dirait une personne impartiale ?",
  },
  the_hanged_man: {
    upright:
      "Quand rien ne peut être forcé, la pause a du bon. Cesse un moment de te débattre : tout se voit sous un autre angle.",
    reversed:
      "L’attente est devenue un prétexte, ou un sacrifice que personne ne demandait. Ton impatience n’a peut-être pas tort.",
    question: "Qu’est-ce que cette attente te permet de voir ?",
  },
  death: {
    upright:
      "Un chapitre est arrivé à son terme. Il s’agit de changement : laisser finir une chose pour faire place à la suite.",
    reversed:
      "S’accrocher à ce qui est fini met la vie en suspens. Un adieu peut prendre son temps et rester un adieu.",
    question: "Qu’est-ce qui est devenu trop étroit pour toi ?",
  },
  temperance: {
    upright:
      "Les contraires peuvent se marier, petit à petit. L’équilibre se retrouve par de légers réglages, faits avec patience.",
    reversed:
      "Trop d’une seule chose, ou tout trop vite. Si tes journées grincent, c’est peut-être une affaire de dosage.",
    question: "Quelle serait la juste mesure aujourd’hui ?",
  },
  the_devil: {
    upright:
      "Une habitude, une envie ou un lien te tient plus que tu ne veux l’admettre. Regarde cela en face, et sans honte.",
    reversed:
      "Une emprise se desserre dès qu’on la voit pour ce qu’elle est. Chaque petit refus te rend un peu de liberté.",
    question: "À quoi reviens-tu toujours, et qu’y trouves-tu ?",
  },
  the_tower: {
    upright:
      "Une vérité soudaine ébranle ce qui semblait solide. Le choc est rude, mais il déblaie aussi ce qui ne tenait plus.",
    reversed:
      "La secousse est intérieure, ou un changement nécessaire est repoussé. Pour rebâtir, il faut d’abord admettre les fissures.",
    question: "Que reste-t-il debout quand tes certitudes tremblent ?",
  },
  the_star: {
    upright:
      "Après une période rude pointe un espoir tranquille. Ici, tu peux baisser la garde et prendre le temps de te ressourcer.",
    reversed:
      "L’espoir paraît loin, et tu ne sais plus trop à quoi bon. Même une faible lueur mérite qu’on l’entretienne.",
    question: "Qu’est-ce qui te donne de l’espoir, même un peu ?",
  },
  the_moon: {
    upright:
      "Rien n’est bien sûr, et l’imagination comble les vides de rêves et de craintes. Avance à tâtons, en suivant ton instinct.",
    reversed:
      "La brume se lève. Une peur que l’on sait nommer est souvent plus petite qu’elle n’en avait l’air dans le noir.",
    question: "Où s’arrêtent les faits, où commencent tes craintes ?",
  },
  the_sun: {
    upright:
      "Une joie simple et chaleureuse, qui n’a rien à cacher. Profite de ce qui va bien, et tant mieux si cela se voit.",
    reversed:
      "La joie est là, mais voilée, par lassitude ou pour avoir présumé de tes forces. Rien ne t’oblige à faire bonne figure.",
    question: "À quand remonte ta dernière vraie joie ?",
  },
  judgement: {
    upright:
      "Quelque chose te réveille et attend ta réponse. Fais un bilan sincère, pardonne ce que tu peux et repars de là.",
    reversed:
      "Les reproches que tu te fais couvrent l’appel à aller de l’avant. Garde la leçon et lève la punition.",
    question: "Que ferais-tu si tu te pardonnais ?",
  },
  the_world: {
    upright:
      "Les pièces s’assemblent et un long parcours s’achève. Prends le temps d’arriver avant de te remettre en route.",
    reversed:
      "Tu y es presque, à un détail ou une étape sautée près. La fin du chemin mérite autant de soin que le début.",
    question: "Que te faut-il pour dire que c’est accompli ?",
  },
}
