import type { MajorMeanings } from "../types"

export const major: MajorMeanings = {
  the_fool: {
    upright:
      "Algo empieza y nadie sabe cómo acaba. Para dar el primer paso bastan la curiosidad y un poco de confianza.",
    reversed:
      "Un comienzo se tuerce por dudar demasiado o por no pensarlo nada. Mira cuál de las dos cosas te suena más.",
    question: "¿Qué probarías si no hiciera falta hacerlo bien?",
  },
  the_magician: {
    upright:
      "Tienes la habilidad y los medios para hacer realidad una idea. Elige un solo objetivo y dale toda tu atención.",
    reversed:
      "Hay talento parado o repartido entre mil cosas. Ojo también con la labia sin nada detrás, incluida la tuya.",
    question: "¿Qué habilidad tuya espera su turno?",
  },
  the_high_priestess: {
    upright:
      "Hay cosas que se saben antes de poder explicarlas. La intuición habla bajito: dale silencio y algo de tiempo.",
    reversed:
      "El ruido, los secretos o las opiniones ajenas tapan tu propia voz. Sigue ahí, debajo de las dudas.",
    question: "¿Qué sabes sin poder decir por qué?",
  },
  the_empress: {
    upright:
      "Las personas y las ideas florecen cuando se las cuida sin escatimar. Alimenta lo que amas y disfruta de lo que ya crece.",
    reversed:
      "El cuidado está mal repartido: a los demás les llega tanto que agobia, y para ti apenas queda nada.",
    question: "¿Qué parte de tu vida pide cuidados?",
  },
  the_emperor: {
    upright:
      "Las reglas claras y el pulso firme dan seguridad. Hazte cargo de lo tuyo y dale una estructura que aguante.",
    reversed:
      "El orden se ha vuelto control, o brilla por su ausencia. Un buen límite es firme y aun así deja moverse.",
    question: "¿Cuáles de tus normas protegen algo de verdad?",
  },
  the_hierophant: {
    upright:
      "Otras personas ya pasaron por aquí. Una enseñanza, una tradición o un rito compartido orientan y hacen sentirse parte de algo.",
    reversed:
      "Quizá lo que te enseñaron ya no encaja con lo que has vivido. Puedes cuestionar la costumbre y hacerlo a tu manera.",
    question: "¿De quién aprendiste lo que aún te guía?",
  },
  the_lovers: {
    upright:
      "Amar también es elegir. El sí sale entero cuando lo que sientes y lo que valoras van de la mano.",
    reversed:
      "Dos personas, o dos partes de ti, quieren cosas distintas. Mientras la elección se aplaza, todo cojea un poco.",
    question: "¿A qué puedes decir que sí de todo corazón?",
  },
  the_chariot: {
    upright:
      "La determinación pone a tirar hacia el mismo lado impulsos opuestos. Con una meta clara, el esfuerzo se vuelve avance.",
    reversed:
      "De poco sirve apretar cuando se ha perdido el rumbo. Frena lo justo para volver a llevar tú las riendas.",
    question: "¿Hacia dónde vas, y quién eligió ese rumbo?",
  },
  strength: {
    upright:
      "El valor también puede ser dulce. El miedo y la rabia se amansan antes con paciencia que peleando contra ellos.",
    reversed:
      "Con el cansancio, todo está a flor de piel y la confianza flaquea. Un mal día no te quita nada de tu valor.",
    question: "¿Dónde lograrías más por las buenas?",
  },
  the_hermit: {
    upright:
      "Lejos del bullicio vuelves a oír lo que piensas. Algunas respuestas solo se encuentran despacio y a solas.",
    reversed:
      "De la soledad al aislamiento hay un paso. Si el silencio ya no te sienta bien, prueba a abrirle la puerta a alguien.",
    question: "¿En qué piensas cuando nadie te necesita?",
  },
  wheel_of_fortune: {
    upright:
      "La vida va por ciclos y el azar pone de su parte. Cuando las cosas dan un giro, lo que sí eliges es cómo responder.",
    reversed:
      "Un revés, o la historia de siempre que se repite. Resistirse al cambio suele cansar más que acompañarlo.",
    question: "¿Qué vuelve una y otra vez a tu vida?",
  },
  justice: {
    upright:
      "Mira los hechos y escucha a las dos partes. Obrar con equidad incluye asumir lo que te toca de lo ocurrido.",
    reversed:
      "Algo se juzga con demasiada dureza o se disculpa demasiado pronto. Busca la parte de la historia que falta por contar.",
    question: "¿Cómo vería esto alguien imparcial?",
  },
  the_hanged_man: {
    upright:
      "Cuando nada se puede forzar, la pausa tiene su utilidad. Al dejar de forcejear, lo mismo se ve de otra manera.",
    reversed:
      "La espera ya es demora, o un sacrificio que nadie pidió. Puede que tu inquietud tenga algo de razón.",
    question: "¿Qué te deja ver esta espera?",
  },
  death: {
    upright:
      "Una etapa ha dado de sí todo lo que podía. Se trata de cambio: dejar que algo termine para hacer sitio a otra cosa.",
    reversed:
      "Aferrarse a lo que acabó deja la vida en suspenso. Una despedida puede ir despacio y seguir siendo una despedida.",
    question: "¿Qué se te ha quedado pequeño?",
  },
  temperance: {
    upright:
      "Los contrarios se pueden mezclar, poquito a poco. El equilibrio se recupera con ajustes pequeños y mucha paciencia.",
    reversed:
      "Demasiado de una cosa, o todo demasiado deprisa. Si tus días chirrían, tal vez fallen las proporciones.",
    question: "¿Cuál sería hoy la medida justa?",
  },
  the_devil: {
    upright:
      "Un hábito, un deseo o un vínculo te ata más de lo que te gusta admitir. Míralo de frente y sin avergonzarte.",
    reversed:
      "Lo que te sujetaba afloja en cuanto lo ves con claridad. Cada pequeño no te devuelve un poco de libertad.",
    question: "¿A qué vuelves siempre, y qué te da?",
  },
  the_tower: {
    upright:
      "Una verdad repentina sacude lo que parecía sólido. El golpe duele, y también despeja lo que ya no se sostenía.",
    reversed:
      "El temblor va por dentro, o se aplaza un cambio que ya tocaba. Para reconstruir hay que reconocer primero las grietas.",
    question: "¿Qué queda en pie cuando tiemblan tus certezas?",
  },
  the_star: {
    upright:
      "Tras una mala racha asoma una esperanza serena. Aquí puedes bajar la guardia y reponerte sin ninguna prisa.",
    reversed:
      "La ilusión queda lejos y cuesta recordar para qué era tanto esfuerzo. Hasta una luz tenue merece que la cuides.",
    question: "¿Qué te da esperanza, por poca que sea?",
  },
  the_moon: {
    upright:
      "Hay pocas certezas, y la imaginación rellena los huecos con sueños y temores. Ve a tientas y atiende a tu instinto.",
    reversed:
      "La niebla se va levantando. Un miedo con nombre suele ser más pequeño de lo que parecía a oscuras.",
    question: "¿Qué sabes de cierto y qué solo temes?",
  },
  the_sun: {
    upright:
      "Alegría sencilla y cálida, sin nada que esconder. Disfruta de lo que va bien y deja que se te note en la cara.",
    reversed:
      "La alegría está, pero apagada, quizá por cansancio o por creer que podías con todo. No hace falta poner buena cara.",
    question: "¿Cuándo sentiste por última vez la alegría de vivir?",
  },
  judgement: {
    upright:
      "Algo te llama a despertar y espera respuesta. Mira atrás con honestidad, perdona lo que puedas y empieza desde ahí.",
    reversed:
      "Los reproches que te haces no dejan oír la llamada a seguir. Quédate con lo aprendido y levántate el castigo.",
    question: "¿Qué harías si ya te hubieras perdonado?",
  },
  the_world: {
    upright:
      "Las piezas encajan y un largo recorrido se completa. Date tiempo para llegar antes de ponerte otra vez en camino.",
    reversed:
      "Falta muy poco: un cabo suelto, un paso que te saltaste. El último tramo merece tanto mimo como el primero.",
    question: "¿Qué necesitas para darlo por terminado?",
  },
}
