import type { Translations } from "../en"

export const exporting: Translations["exporting"] = {
  footer: "Siempre gratis, e incluye las lecturas que descansan.",
  keepOpen: "Deja Duskleaf abierto un momento.",
  failureBody:
    "Tu diario está a salvo. Comprueba que queda espacio en el teléfono e inténtalo de nuevo.",
  save: "Guardar en una carpeta",
  saved: "Guardado en tu carpeta",
  saveFailure: "No se ha podido guardar. Comprueba el espacio libre o elige otra carpeta.",
  part: "Parte {{partNumber}}",
  share: "Compartir",
  shareUnconfirmed: "Duskleaf no sabe si el archivo se ha enviado y no guarda ninguna copia.",
  shareFailure: "No se ha podido compartir el archivo. Inténtalo de nuevo.",
  units: {
    readingCount_one: "lectura",
    readingCount_other: "lecturas",
    deckCount_one: "baraja",
    deckCount_other: "barajas",
    deckCardCount_one: "carta",
    deckCardCount_other: "cartas",
    spreadCount_one: "tirada",
    spreadCount_other: "tiradas",
    photoCount_one: "foto",
    photoCount_other: "fotos",
  },
  missingPhotos: {
    device_one: "{{count, number}} foto no está disponible en este teléfono y se ha quedado fuera.",
    device_other:
      "{{count, number}} fotos no están disponibles en este teléfono y se han quedado fuera.",
    backup_one: "En esta copia falta {{count, number}} foto.",
    backup_other: "En esta copia faltan {{count, number}} fotos.",
  },
  emptyJournal: {
    title: "Trae aquí tus lecturas",
    body: "Restaura una copia o importa tu registro. Con la primera lectura también podrás crear un libro.",
  },
  reading: {
    title: "Compartir esta lectura",
    body: "Se comparten la pregunta, las cartas y la interpretación. El PDF añade tus fotos y tu seudónimo.",
    privateFields: "Privado, salvo que lo marques",
    cardNotes: "Notas de las cartas",
    querent: "Para quién era",
    pdf: "Compartir como PDF",
    text: "Compartir como texto",
  },
  book: {
    title: "Un diario de lecturas",
    attribution: "Del diario de {{penName}}",
  },
  pdf: {
    title: "Tu diario hecho libro",
    body: "Tus cartas, palabras y fotos, listas para imprimir o conservar.",
    create: "Crear un PDF",
    periodTitle: "¿Qué va en el libro?",
    wholeJournal: "Todo el diario",
    progress: "Componiendo las páginas",
    readyTitle: "Tu libro está listo",
    readyBody_one:
      "Incluye tus notas privadas. Guárdalo, imprímelo o envíaselo a alguien de confianza.",
    readyBody_other:
      "Incluye tus notas privadas y tiene {{count, number}} partes, cada una en su propio PDF.",
    failure: "No se ha podido crear el PDF",
  },
  backup: {
    label: "Crear una copia de seguridad",
    description: "Todo tu diario en un archivo",
    progress: "Reuniendo tu diario",
    readyTitle: "Ahora guarda tu copia",
    readyBody:
      "Consérvala en un lugar privado, fuera de este teléfono. Quien tenga el archivo puede leerlo.",
    failure: "No se ha podido crear la copia",
    invalidRecord:
      "«{{name}}» contiene algo que no se podría restaurar. Abre esa entrada, guárdala otra vez e inténtalo de nuevo.",
    invalidProfile:
      "Tu perfil contiene algo que no se podría restaurar. Guárdalo otra vez en Ajustes e inténtalo de nuevo.",
    tooLarge:
      "Tu diario tiene más texto o fotos de lo que cabe en una copia. Puedes guardarlo en una cuenta o en varios PDF.",
  },
  restore: {
    label: "Restaurar una copia",
    description: "Añade lo que falta o es más reciente",
    validation: "Comprobando la copia",
    reviewTitle: "Copia del\n{{date}}",
    reviewBody:
      "Vuelve todo lo que falte, aunque lo hayas eliminado. Lo que has escrito después se queda.",
    confirm: "Restaurar",
    progress: "Restaurando tu diario",
    changes: {
      new: {
        label: "Nuevo",
        description: "Falta en tu diario",
      },
      updated: {
        label: "Actualizado",
        description: "La versión de la copia es más reciente o completa",
      },
      different: {
        label: "Diferente",
        description: "Se conservan las dos versiones para compararlas",
      },
    },
    resultTitle: "De vuelta en tu diario",
    resultBody: "Tu diario ya tiene todo lo de esta copia.",
    unchangedTitle: "Ya está todo aquí",
    unchangedBody: "Tu diario tiene todo lo de esta copia, o una versión más reciente.",
    profile: "También han vuelto tu seudónimo, tu arquetipo, tu ritmo y la hora del recordatorio.",
    failure: "No se ha podido restaurar la copia",
    rejectedField: "Si has editado tú el archivo, revisa «{{fieldPath}}».",
  },
  rejections: {
    not_a_backup: {
      title: "No es una copia de Duskleaf",
      body: "Elige el archivo ZIP cuyo nombre empieza por «Duskleaf-backup». Si lo descomprimiste, vuelve a comprimir la carpeta entera. Para un archivo CSV, usa «Importar una hoja de cálculo».",
    },
    multiple_backups: {
      title: "Este archivo contiene varias copias",
      body: "Comprime por separado la carpeta de cada copia y restáuralas de una en una.",
    },
    truncated_archive: {
      title: "Esta copia está incompleta",
      body: "Falta el final del archivo. Descárgalo o cópialo otra vez e inténtalo de nuevo.",
    },
    corrupt_archive: {
      title: "Esta copia está dañada",
      body: "Una parte del archivo no se puede leer, así que no se ha restaurado nada. Prueba con otra copia.",
    },
    encrypted_archive: {
      title: "Este archivo tiene contraseña",
      body: "Descomprímelo, vuelve a comprimir la carpeta sin contraseña y elige el archivo nuevo.",
    },
    unsupported_compression: {
      title: "Duskleaf no puede descomprimir este archivo",
      body: "Se volvió a comprimir de una forma poco habitual. Elige el original o comprime la carpeta con la app Archivos del teléfono.",
    },
    unsupported_version: {
      title: "Esta copia es de una versión más reciente",
      body: "Actualiza Duskleaf y después restáurala.",
    },
    size_limit_exceeded: {
      title: "Este archivo contiene demasiado",
      body: "Su texto o sus fotos ocupan más de lo que guarda Duskleaf. Elige la copia original.",
    },
    invalid_journal: {
      title: "El diario de esta copia no se puede leer",
      body: "Puede que se haya modificado en otra app. Elige la copia original.",
    },
    invalid_record: {
      title: "Una entrada no se puede leer",
      body: "La entrada {{recordNumber}} no está como la escribe Duskleaf, así que no se ha restaurado nada. Elige la copia original.",
    },
    duplicate_id: {
      title: "Hay algo repetido en esta copia",
      body: "La entrada {{recordNumber}} repite una lectura, baraja, carta o foto, así que no se ha restaurado nada. Elige la copia original.",
    },
    unreadable: {
      title: "No se ha podido abrir este archivo",
      body: "Guárdalo primero en este teléfono e inténtalo de nuevo.",
    },
  },
}
