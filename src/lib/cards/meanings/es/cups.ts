import type { SuitMeanings } from "../types"

export const cups: SuitMeanings<"cups"> = {
  ace_of_cups: {
    upright:
      "El corazón se abre y brotan el afecto, la compasión o un amor nuevo. Déjate querer, además de querer tú.",
    reversed:
      "Las emociones se quedan dentro, o parece que no hay nada que dar. Una parte de tu cariño te corresponde a ti.",
    question: "¿Qué te ha conmovido hace poco?",
  },
  two_of_cups: {
    upright:
      "Dos personas se encuentran de igual a igual y algo las acerca. Sea pareja o amistad, el vínculo vive de ser mutuo.",
    reversed:
      "Un malentendido o una entrega desigual ha puesto distancia. A veces una frase sincera basta para empezar a acortarla.",
    question: "¿Con quién sientes que el cariño es de ida y vuelta?",
  },
  three_of_cups: {
    upright:
      "La alegría crece al compartirla. Las amistades, una mesa llena y un motivo para brindar también alimentan.",
    reversed:
      "Los chismes, los excesos o dejar a alguien fuera agrian la mejor reunión. Fíjate en cómo te sientes al volver a casa.",
    question: "¿Qué compañía te sienta bien?",
  },
  four_of_cups: {
    upright:
      "Nada te atrae del todo y miras hacia dentro. Puede que lo necesites, pero así es fácil pasar por alto lo que te ofrecen.",
    reversed:
      "Vuelven las ganas después de una temporada gris. Decir que sí a algo pequeño es una buena forma de retomar el hilo.",
    question: "¿Qué te ofrecen que apenas has mirado?",
  },
  five_of_cups: {
    upright:
      "Una pérdida o un pesar lo ocupa todo, y merece su duelo. Lo que aún tienes puede esperar a que quieras mirarlo.",
    reversed:
      "La pena va dejando sitio al consuelo. Puedes hacer las paces con lo ocurrido aunque hubieras querido otro final.",
    question: "¿Qué echas de menos y qué sigue aquí?",
  },
  six_of_cups: {
    upright:
      "Un recuerdo querido o un gesto amable te lleva a tiempos más inocentes. Algunas alegrías de entonces todavía sirven.",
    reversed:
      "De lejos, el pasado se ve tan bonito que dan ganas de quedarse allí. Llévate lo mejor y sigue creciendo.",
    question: "¿Qué te encantaba en tu infancia?",
  },
  seven_of_cups: {
    upright:
      "Hay muchas opciones y todas brillan. Sueña a gusto, sabiendo que algunos deseos solo funcionan en la imaginación.",
    reversed:
      "Se deshacen los castillos en el aire y quedan pocas opciones reales. Con las prioridades claras, cuesta menos decidir.",
    question: "¿Qué deseo seguirías queriendo un martes cualquiera?",
  },
  eight_of_cups: {
    upright:
      "Aquello en lo que pusiste el corazón ya no te llena. Irse en busca de más sentido puede ser triste y acertado a la vez.",
    reversed:
      "Ni te vas ni te quedas, y sigues en el umbral. No es lo mismo que te retenga el cariño o que te retenga el miedo.",
    question: "¿Qué buscas que aquí no encuentras?",
  },
  nine_of_cups: {
    upright:
      "Satisfacción es tener lo que deseabas y darte cuenta. Saboréalo despacio y deja un hueco para la gratitud.",
    reversed:
      "Un deseo cumplido puede dejar un vacío extraño. Más de lo mismo rara vez calma la necesidad que hay debajo.",
    question: "¿Qué te llena de verdad?",
  },
  ten_of_cups: {
    upright:
      "La dicha tranquila de estar con tu gente, sea de sangre o elegida. Donde más se nota es en los días corrientes.",
    reversed:
      "Hay tensión con los tuyos, quizá por el peso de un ideal. La cercanía de verdad aguanta los días malos.",
    question: "¿Qué significa hoy la familia para ti?",
  },
  page_of_cups: {
    upright:
      "Asoma un sentimiento tierno, un sueño curioso o un mensaje cariñoso. Déjate sorprender antes de buscarle explicación.",
    reversed:
      "Cuando todo duele un poco, tienta refugiarse en la fantasía. A una emoción tímida le basta a veces con que la escuchen.",
    question: "¿Qué sentimiento te da pudor mostrar?",
  },
  knight_of_cups: {
    upright:
      "Manda el corazón, con una invitación, un gesto romántico o un ideal que seguir. Lo que sientes quiere llegar a alguien.",
    reversed:
      "Con palabras bonitas y humor cambiante no hay dónde apoyarse. La desilusión señala dónde se separan el sueño y los hechos.",
    question: "¿Cómo podrías demostrar lo que sientes?",
  },
  queen_of_cups: {
    upright:
      "Escuchar a fondo es una forma de cuidar. Puedes sentir con otra persona y acompañarla sin tener que arreglarle nada.",
    reversed:
      "Las emociones ajenas han inundado las tuyas. Se cuida mejor sabiendo dónde acaba la otra persona y dónde empiezas tú.",
    question: "De todo lo que sientes, ¿qué es tuyo?",
  },
  king_of_cups: {
    upright:
      "Sentir hondo sin perder la calma es toda una sabiduría. Permite elegir palabras amables cuando se caldean los ánimos.",
    reversed:
      "Bajo tanta calma puede haber mucho guardado. Lo que se reprime suele salir como frialdad o como presión disimulada.",
    question: "¿Qué te ayuda a mantener la calma sin cerrarte?",
  },
}
