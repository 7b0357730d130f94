import type { LenormandMeanings } from "../types"

export const lenormand: LenormandMeanings = {
  lenormand_rider: {
    upright:
      "Una noticia, una visita o algo que pone las cosas en movimiento. Las cartas vecinas sugieren de qué se trata.",
    question: "¿Qué noticia te gustaría recibir?",
  },
  lenormand_clover: {
    upright:
      "Un pequeño golpe de suerte, una ocasión al vuelo. Es cosa ligera y breve, para disfrutarla sin pensarlo mucho.",
    question: "¿Qué ha salido hoy mejor de lo esperado?",
  },
  lenormand_ship: {
    upright:
      "Viajes, comercio y ganas de lejanía. Abarca cualquier empresa que te lleve más allá de lo que ya conoces.",
    question: "¿Qué lugar lejano te llama?",
  },
  lenormand_house: {
    upright:
      "El hogar, la familia y la vida privada: ese lugar y esa gente con los que cierras la puerta y te sientes a salvo.",
    question: "¿Qué hace que sientas tuyo un lugar?",
  },
  lenormand_tree: {
    upright:
      "Todo lo que crece despacio y echa raíces hondas. La tradición lo asocia con la salud, la vitalidad y el largo plazo.",
    question: "¿Dónde están tus raíces?",
  },
  lenormand_clouds: {
    upright:
      "Las dudas y la confusión no dejan ver bien qué ocurre. Como el mal tiempo, son apuros de los que van y vienen.",
    question: "¿Qué es exactamente lo que no ves claro?",
  },
  lenormand_snake: {
    upright:
      "El camino se tuerce entre complicaciones, tentaciones o segundas intenciones. A veces lo astuto es dar un rodeo.",
    question: "¿Qué enreda esto más de lo necesario?",
  },
  lenormand_coffin: {
    upright:
      "Algo ha llegado a su fin o se ha quedado quieto. Despídelo como se merece y concédete tiempo para el duelo.",
    question: "¿A qué toca decirle adiós?",
  },
  lenormand_bouquet: {
    upright:
      "Un regalo, un cumplido o una invitación. Son esos detalles amables que le dan encanto a la vida en común.",
    question: "¿A quién podrías alegrarle el día?",
  },
  lenormand_scythe: {
    upright:
      "Un corte súbito o una decisión rápida. El mismo gesto que pone fin a una cosa sirve para recoger la cosecha.",
    question: "¿Dónde convendría cortar por lo sano?",
  },
  lenormand_whip: {
    upright:
      "Las discusiones y todo lo que vuelve una y otra vez sobre lo mismo. La repetición puede desgastarte o entrenarte.",
    question: "¿Qué discusión se te repite siempre?",
  },
  lenormand_birds: {
    upright:
      "Charlas, llamadas y un revuelo de nervios, a menudo entre dos. Se dicen muchas cosas y no todas tienen importancia.",
    question: "¿Qué conversación te sigue rondando?",
  },
  lenormand_child: {
    upright:
      "Algo nuevo y todavía pequeño, o una persona muy joven. Le sientan bien el juego, la paciencia y que no se le exija mucho.",
    question: "¿Dónde podrías jugar un poco más?",
  },
  lenormand_fox: {
    upright:
      "Anda con ojo, porque alguien podría estar mirando solo por su interés. También puede referirse al trabajo de cada día.",
    question: "¿Qué merece una segunda mirada?",
  },
  lenormand_bear: {
    upright:
      "Poder y recursos, o quien los tiene, ya sea en la familia o en el trabajo. Su protección también puede llegar a pesar.",
    question: "¿Cómo usas el poder que tienes?",
  },
  lenormand_stars: {
    upright:
      "Esperanza con el cielo despejado. Un deseo o un ideal te sirve de guía, por muy lejos que quede todavía.",
    question: "¿Qué te marca el norte?",
  },
  lenormand_stork: {
    upright:
      "Un cambio, casi siempre a mejor: una mudanza, otro papel, una etapa nueva. Vale la pena escuchar las ganas de moverse.",
    question: "¿Qué cambio mejoraría tu día a día?",
  },
  lenormand_dog: {
    upright:
      "Una amistad leal, un apoyo con el que se puede contar. Esa confianza se gana estando ahí una vez tras otra.",
    question: "¿Quién ha estado siempre a tu lado?",
  },
  lenormand_tower: {
    upright:
      "Las instituciones, la autoridad y la vista desde lo alto. Apartarse da perspectiva, y a veces también soledad.",
    question: "¿Qué ves cuando tomas distancia?",
  },
  lenormand_garden: {
    upright:
      "La vida de puertas afuera: reuniones, redes y círculos amplios. Es donde conoces gente y donde te dejas ver.",
    question: "¿Qué cara muestras en público?",
  },
  lenormand_mountain: {
    upright:
      "Un obstáculo grande que obliga a ir más lento. Lo subas o lo rodees, aquí cuenta más el aguante que la velocidad.",
    question: "¿Qué te cierra el paso en realidad?",
  },
  lenormand_crossroads: {
    upright:
      "Hay más de una dirección posible y eliges tú. Esa libertad incluye renunciar a las demás alternativas.",
    question: "¿A qué opción vuelven tus pensamientos?",
  },
  lenormand_mice: {
    upright:
      "Las pequeñas pérdidas y el estrés van royendo algo por dentro. Cada mordisco apenas se nota, hasta que los sumas.",
    question: "¿Qué te va quitando energía sin que lo notes?",
  },
  lenormand_heart: {
    upright:
      "El amor, el afecto y todo lo que te apasiona. Las cartas de alrededor indican hacia dónde se dirige ese calor.",
    question: "¿Dónde tienes puesto el cariño ahora?",
  },
  lenormand_ring: {
    upright:
      "Una promesa, una unión o un contrato que vincula a dos partes. A veces señala también un ciclo que vuelve a empezar.",
    question: "¿Qué promesa volverías a hacer hoy?",
  },
  lenormand_book: {
    upright:
      "Algo no se sabe aún, porque se guarda en secreto o porque requiere estudio. El saber se abre página a página.",
    question: "¿Qué te gustaría entender mejor?",
  },
  lenormand_letter: {
    upright:
      "Todo lo escrito, desde un mensaje breve hasta un documento oficial. Lo que queda en papel se puede releer y contestar.",
    question: "¿Qué te sería más fácil escribir que decir?",
  },
  lenormand_man: {
    upright:
      "Eres tú, si te reconoces en esta figura. Si no, es alguien que cuenta en el asunto: una pareja, un hermano, un amigo.",
    question: "¿En quién piensas primero, y qué papel tiene él?",
  },
  lenormand_woman: {
    upright:
      "Ella está en el centro de la pregunta. Puedes ser tú, o tal vez una pareja, una hermana o una compañera.",
    question: "¿Cómo se ve la situación con los ojos de ella?",
  },
  lenormand_lily: {
    upright:
      "La paz que llega con la madurez, junto a una sensualidad sin prisas. Puede aludir a una persona mayor y con experiencia.",
    question: "¿Qué se te ha hecho más fácil con los años?",
  },
  lenormand_sun: {
    upright:
      "Éxito, energía y confianza. Es de las cartas más luminosas de la baraja y da calor a las que tiene cerca.",
    question: "¿Qué te va bien y podría servirte de base?",
  },
  lenormand_moon: {
    upright:
      "Tu mundo interior de emociones e intuiciones, y el deseo de que se reconozca lo que eres y lo que haces.",
    question: "¿Qué te gustaría que valoraran de ti?",
  },
  lenormand_key: {
    upright:
      "Una solución, una puerta que se abre o un momento de certeza. Subraya la importancia de lo que tiene al lado.",
    question: "¿Qué tienes ya claro del todo?",
  },
  lenormand_fish: {
    upright:
      "El dinero, los negocios y todo lo que entra y sale. Habla de intercambio y de lo que significa para ti la abundancia.",
    question: "¿En qué sientes que tu vida es rica?",
  },
  lenormand_anchor: {
    upright:
      "Estabilidad, a menudo en el trabajo, lograda a base de perseverar. Lo que te sostiene también puede retenerte.",
    question: "¿En qué vale la pena perseverar?",
  },
  lenormand_cross: {
    upright:
      "Una carga o una prueba que te exige mucho. Remite también a la fe y a cuanto da sentido a los tiempos difíciles.",
    question: "¿Qué te ayuda a llevar lo que no puedes cambiar?",
  },
}
