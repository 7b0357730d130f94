import type { SuitMeanings } from "../types"

export const wands: SuitMeanings<"wands"> = {
  ace_of_wands: {
    upright:
      "Salta una chispa de deseo o de inspiración, todavía sin plan. Échale leña mientras las ganas están frescas.",
    reversed:
      "La idea está ahí, pero no prende. Que falte energía o no sea el momento no quiere decir que sea mala.",
    question: "¿Qué te mueres de ganas de empezar?",
  },
  two_of_wands: {
    upright:
      "Desde terreno seguro alcanzas a ver algo más grande. Es la hora de comparar caminos y trazar un plan.",
    reversed:
      "Un plan que nunca se concreta no obliga a arriesgar. Mientras titubeas, puede que la comodidad decida por ti.",
    question: "¿Qué hay un poco más allá de lo que conoces?",
  },
  three_of_wands: {
    upright:
      "Los primeros pasos están dados y el horizonte se ensancha. Mira lejos mientras lo que empezaste sigue su curso.",
    reversed:
      "Los resultados tardan, o ha surgido un obstáculo imprevisto. La espera puede servirte para ampliar la mirada.",
    question: "¿Qué has puesto ya en marcha?",
  },
  four_of_wands: {
    upright:
      "Has cubierto una etapa y eso merece fiesta. Deja un rato la tarea y celébralo con la gente que te hace sentir en casa.",
    reversed:
      "El hogar anda revuelto, por tensiones o por una época de cambios. Los pequeños ritos de siempre ayudan a hacer pie.",
    question: "¿Dónde y con quién te sientes en casa?",
  },
  five_of_wands: {
    upright:
      "Todo el mundo quiere opinar y saltan chispas. Medirse con otros es buen entrenamiento si nadie va a hacer daño.",
    reversed:
      "La discusión se ha callado. Puede ser una tregua de verdad, o que ahora la pelea la lleves por dentro.",
    question: "¿Qué desacuerdo conviene hablar en voz alta?",
  },
  six_of_wands: {
    upright:
      "El esfuerzo ha dado resultado y los demás lo han visto. Acepta el elogio sin quitarle importancia a lo que hiciste.",
    reversed:
      "El aplauso no llega, o ha pasado a importar demasiado. Un logro cuenta igual aunque solo lo hayas visto tú.",
    question: "¿Qué te enorgullece aunque nadie lo sepa?",
  },
  seven_of_wands: {
    upright:
      "Tu postura está en entredicho. Mantenerla pide temple, y ayuda recordar por qué te importa tanto.",
    reversed:
      "Defenderlo todo a la vez agota. Hay terreno que se puede ceder y comentarios que nunca fueron un ataque.",
    question: "¿Por qué causa vale la pena dar la cara?",
  },
  eight_of_wands: {
    upright:
      "Todo se acelera y las noticias van y vienen. Con el viento a favor, no hace falta darle tantas vueltas a cada paso.",
    reversed:
      "Entre demoras y malentendidos, las prisas solo enredan más. Vuelve a leer ese mensaje antes de enviarlo.",
    question: "¿Qué ritmo pide esto en realidad?",
  },
  nine_of_wands: {
    upright:
      "Has pasado por mucho y sigues en pie. Cuida tus límites y guarda algo de aliento para la recta final.",
    reversed:
      "Tras tanto tiempo en guardia, cualquiera parece una amenaza. A veces el cansancio se disfraza de firmeza.",
    question: "¿De qué te sigues protegiendo?",
  },
  ten_of_wands: {
    upright:
      "Deber tras deber, la carga se ha hecho enorme. Que puedas con todo no significa que todo te corresponda.",
    reversed:
      "Ya no cabe más peso en tus hombros. El alivio empieza por delegar algo o, sin más, dejarlo en el suelo.",
    question: "¿Qué llevas a cuestas que podrías repartir?",
  },
  page_of_wands: {
    upright:
      "Algo nuevo te ha picado la curiosidad. Síguelo con el entusiasmo de quien empieza, solo por ver qué encuentras.",
    reversed:
      "Muchas ideas, poca paciencia y marcha atrás a última hora. Una prueba pequeña enseña más que otro gran proyecto.",
    question: "¿Qué te despierta curiosidad últimamente?",
  },
  knight_of_wands: {
    upright:
      "La pasión pide acción y algo de aventura. La audacia echa a andar lo que llevaba tiempo parado de tanto pensarlo.",
    reversed:
      "El mal genio y las promesas en caliente arden rápido y duran poco. Tanto fuego necesita una causa en la que quedarse.",
    question: "¿Dónde acaba tu audacia y empieza la imprudencia?",
  },
  queen_of_wands: {
    upright:
      "La seguridad, cuando es cálida, se contagia. Si ocupas tu sitio sin pedir permiso, otros se animan a ocupar el suyo.",
    reversed:
      "Compararse mina la confianza, y de ahí salen celos, exigencias o ganas de esconderse. Vuelve a lo que te enciende.",
    question: "¿Cuándo te sientes más tú?",
  },
  king_of_wands: {
    upright:
      "Liderar es ver el propósito de fondo y saber ilusionar con él. Marca la dirección y confía en quienes te acompañan.",
    reversed:
      "Un gran proyecto puede arrollar a la gente que lo sostiene. Quizá esperas más de lo que nadie podría dar.",
    question: "¿Qué ejemplo estás dando?",
  },
}
