import type { SuitMeanings } from "../types"

export const swords: SuitMeanings<"swords"> = {
  ace_of_swords: {
    upright:
      "Una idea clara deshace el enredo. Con la verdad dicha en palabras sencillas, ya tienes por dónde empezar.",
    reversed:
      "La cabeza está nublada y las palabras salen más cortantes de la cuenta. Aclara los hechos antes de sacar conclusiones.",
    question: "¿Cómo lo dirías en una sola frase sincera?",
  },
  two_of_swords: {
    upright:
      "Dos opciones pesan lo mismo, así que ni te mueves ni bajas la guardia. Es una calma que depende de no elegir.",
    reversed:
      "La decisión apremia y más información solo añade ruido. Empieza por afrontar lo que sabes desde hace tiempo.",
    question: "¿Qué decisión evitas mirar?",
  },
  three_of_swords: {
    upright:
      "Una verdad dura ha dado donde más duele. La pena necesita que la sientas y la nombres; lo demás puede esperar.",
    reversed:
      "Una vieja herida va cerrando, aunque aún moleste al rozarla. El perdón, si lo quieres, puede ir a tu paso.",
    question: "¿A qué dolor le faltan palabras?",
  },
  four_of_swords: {
    upright:
      "Haz un alto y deja que la mente se aquiete. Descansar es parte del camino, y el problema puede quedarse donde está.",
    reversed:
      "El desasosiego puede indicar que ya descansaste bastante, o que nunca llegaste a parar. Retoma las cosas poco a poco.",
    question: "¿Cómo es para ti descansar de verdad?",
  },
  five_of_swords: {
    upright:
      "Hay discusiones que sale muy caro ganar. Cuando cada cual va a lo suyo, hasta quien vence se queda sin compañía.",
    reversed:
      "Tras la pelea quedan el remordimiento y el rencor. El arreglo empieza cuando alguien renuncia a la última palabra.",
    question: "¿Qué importa aquí más que tener razón?",
  },
  six_of_swords: {
    upright:
      "Una travesía desde tiempos revueltos hacia otros más tranquilos. Pasar página puede ser sensato y dar pena a la vez.",
    reversed:
      "Con tanto lastre cuesta alejarse de la orilla. Tal vez haya algo que resolver o que soltar antes de seguir.",
    question: "¿Qué te llevarías y qué dejarías atrás?",
  },
  seven_of_swords: {
    upright:
      "Alguien actúa por su cuenta y sin hacer ruido, con más maña que fuerza. De la estrategia a la trampa hay poco trecho.",
    reversed:
      "Una excusa ya no se sostiene, quizá una que te cuentas a ti. Sincerarse suele dar menos trabajo que seguir disimulando.",
    question: "¿Qué te estás callando, y por qué?",
  },
  eight_of_swords: {
    upright:
      "Sientes que no hay salida ni margen para moverte. Algunos de esos límites son reales; otros nunca los has comprobado.",
    reversed:
      "Al pensarlo de otro modo aparece un hueco por donde salir. Una pequeña decisión propia demuestra que aún puedes actuar.",
    question: "¿Qué «no puedo» no has puesto nunca a prueba?",
  },
  nine_of_swords: {
    upright:
      "Las preocupaciones dan vueltas y crecen, sobre todo de noche. La angustia es real, aunque no todo lo que cuenta lo sea.",
    reversed:
      "El temor pesa menos dicho en voz alta. La luz del día y alguien de confianza ayudan a devolverlo a su tamaño.",
    question: "¿A quién podrías contarle lo que te quita el sueño?",
  },
  ten_of_swords: {
    upright:
      "Se acabó, y no hay manera de endulzarlo. Lo único bueno de tocar fondo es que ya puedes dejar de luchar.",
    reversed:
      "Has salido de algo que parecía el final. Levántate sin prisa y fíjate en lo primero que vuelve a sentarte bien.",
    question: "¿Qué batalla podrías dejar ya?",
  },
  page_of_swords: {
    upright:
      "Una mente despierta quiere saber cómo son las cosas en realidad. Haz la pregunta incómoda y ensaya esa idea nueva.",
    reversed:
      "Se habla más de lo que se sabe, y la curiosidad roza el fisgoneo. Comprueba una historia antes de hacerla correr.",
    question: "¿Qué podrías preguntar en vez de suponerlo?",
  },
  knight_of_swords: {
    upright:
      "Con la meta clara, vas al grano y sin rodeos. Cuando algo urge, la ambición y la franqueza abren camino.",
    reversed:
      "Quien embiste sin plan se lleva a alguien por delante. Una frase brusca puede ser cierta y no convencer a nadie.",
    question: "¿Qué es urgente y qué solo lo parece?",
  },
  queen_of_swords: {
    upright:
      "La experiencia te ha enseñado a ver claro y a pensar por tu cuenta. Hablar con honestidad es una forma de respeto.",
    reversed:
      "Los desengaños pueden volver severa a una mente lúcida. La distancia que evita el daño tampoco deja pasar el cariño.",
    question: "¿Cómo decirlo con verdad y con tacto a la vez?",
  },
  king_of_swords: {
    upright:
      "Toma distancia, razónalo bien y decide según tus principios. Integridad es medirte con la misma vara que a los demás.",
    reversed:
      "La lógica sin empatía se vuelve rígida, y el poder solo sirve para imponerse. Deja margen para haberte equivocado.",
    question: "¿Con qué criterio quieres decidir?",
  },
}
