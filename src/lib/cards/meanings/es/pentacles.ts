import type { SuitMeanings } from "../types"

export const pentacles: SuitMeanings<"pentacles"> = {
  ace_of_pentacles: {
    upright:
      "Una oportunidad concreta, pequeña como una semilla. Con tiempo y buena tierra, puede dar algo en lo que apoyarse.",
    reversed:
      "Una ocasión se escapa o no tiene base suficiente. Antes de intentarlo de nuevo, mira qué fue lo que faltó.",
    question: "¿Cuál es el primer paso práctico?",
  },
  two_of_pentacles: {
    upright:
      "Varias cosas reclaman tu atención por turnos. Con flexibilidad y buen ritmo, se pueden llevar todas a la vez.",
    reversed:
      "Un compromiso de más y todo empieza a caerse. Es más fácil elegir qué dejar para luego que querer llegar a todo.",
    question: "¿Qué podrías quitar de la lista esta semana?",
  },
  three_of_pentacles: {
    upright:
      "Las cosas bien hechas nacen de sumar talentos distintos. Aporta tu oficio y déjate enseñar por el de los demás.",
    reversed:
      "Cada cual tira por su lado y el resultado lo acusa. Lo primero es ponerse de acuerdo en qué se quiere construir.",
    question: "¿Quién sabe hacer lo que a ti te falta?",
  },
  four_of_pentacles: {
    upright:
      "Conservar lo que tienes da tranquilidad. La estabilidad merece cuidado, aunque con el puño cerrado no se recibe nada.",
    reversed:
      "La mano se cierra hasta la avaricia o se abre a la generosidad. A soltar se aprende empezando por algo pequeño.",
    question: "¿Qué necesitas para sentirte a salvo?",
  },
  five_of_pentacles: {
    upright:
      "Los apuros pesan el doble cuando parece que te han dejado fuera. Pasar necesidad no es motivo de vergüenza.",
    reversed:
      "La mala racha afloja, o hay un refugio más cerca de lo que parecía. Dejarte ayudar es la parte que te toca a ti.",
    question: "¿Qué ayuda te cuesta pedir?",
  },
  six_of_pentacles: {
    upright:
      "El tiempo, la atención y la ayuda pasan de quien los tiene a quien los necesita. Hoy por ti, mañana por mí.",
    reversed:
      "Un regalo con condiciones se parece mucho a una deuda. Presta atención si quien da es siempre la misma persona.",
    question: "¿Qué te resulta más fácil, dar o recibir?",
  },
  seven_of_pentacles: {
    upright:
      "Ya has sembrado, y crecer lleva su tiempo. Párate a hacer balance sin arrancar la planta para verle las raíces.",
    reversed:
      "Tanto esfuerzo para tan poco fruto desanima. El tiempo que ya le has dedicado no te obliga a seguir igual.",
    question: "¿Qué merece aún tu paciencia y qué ya no?",
  },
  eight_of_pentacles: {
    upright:
      "La maestría nace de repetir lo mismo, cada vez un poco mejor. Hay un gusto callado en cuidar los detalles.",
    reversed:
      "De tanto pulirla, o de hacerla por cumplir, la tarea ha perdido el sentido. Recuerda para qué la empezaste.",
    question: "¿En qué te gustaría mejorar?",
  },
  nine_of_pentacles: {
    upright:
      "Te has ganado cierto bienestar y la libertad de gozarlo a tu aire. Tu propia compañía es parte de la recompensa.",
    reversed:
      "Mantener una buena vida, o su apariencia, deja poco tiempo para vivirla. Quizá además dependa demasiado de otros.",
    question: "¿Qué te has ganado y aún no has disfrutado?",
  },
  ten_of_pentacles: {
    upright:
      "Hay cosas que duran más que una vida: una casa, una familia, una manera de hacer. Las recibes y también las transmites.",
    reversed:
      "Las disputas familiares o las viejas obligaciones mueven lo que parecía firme. Tú decides qué tradiciones continúas.",
    question: "¿Qué te gustaría dejar a quienes vengan detrás?",
  },
  page_of_pentacles: {
    upright:
      "Un comienzo prometedor, a base de estudiar y de ponerse manos a la obra. Ser principiante es un buen punto de partida.",
    reversed:
      "La meta se queda en sueño si la primera tarea siempre es para mañana. Diez minutos de práctica ayudan a centrarse.",
    question: "¿Qué quieres aprender desde cero?",
  },
  knight_of_pentacles: {
    upright:
      "Sin prisa, sin pausa y con esmero. Una rutina que resiste los días grises lleva más lejos que un arranque de ganas.",
    reversed:
      "La rutina se ha vuelto inercia, y la cautela, freno. Cambiar una sola costumbre ya deja entrar algo de aire.",
    question: "¿Cuáles de tus rutinas te siguen sirviendo?",
  },
  queen_of_pentacles: {
    upright:
      "El cariño se vuelve práctico: un plato caliente, una casa acogedora, un problema resuelto. Sacas mucho de lo que hay.",
    reversed:
      "De tanto desvelarte por los demás, lo tuyo queda para el final. Trátate tan bien como tratas a tus visitas.",
    question: "¿Qué gusto sencillo podrías darte hoy?",
  },
  king_of_pentacles: {
    upright:
      "La constancia ha traído abundancia, y con ella, responsabilidad. Cuídala de modo que también sostenga a otras personas.",
    reversed:
      "Poseer y controlar han ocupado el lugar de la confianza. Vales más que todo lo que tienes para mostrar.",
    question: "¿De qué tienes bastante como para compartir?",
  },
}
