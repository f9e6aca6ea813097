export const answers = {
  notANumber: "Escribe un número, como 4, -18 o 3.5",
  ambiguous: "Esto se puede leer de dos formas. Escribe {{decimals}} o {{thousands}}.",
  done: "{{label}}: marcado",
  reading: "{{label}}: {{reading}}",
  photo: "{{label}}: foto tomada",
} as const;

export const camera = {
  denied:
    "Shiftpoints no tiene permiso para usar la cámara. Dáselo en los ajustes para tomar esta foto.",
  noRoom: "Este teléfono no pudo guardar la foto. Libera espacio y tómala de nuevo.",
  failed:
    "No llegó ninguna foto de la cámara. Revisa que el teléfono tenga espacio e inténtalo de nuevo.",
  recovered: {
    step: "Tu foto se agregó a su paso.",
    problem: "Tu foto se agregó a tu reporte de problema. Todavía tienes que enviarlo.",
  },
} as const;

export const photoState = {
  loading: "Cargando",
  toCome: "Aún no llega",
  removed: "Foto eliminada",
  offline: "Necesita conexión",
  failed: "No se pudo cargar",
} as const;

export const unsent = {
  photosWaiting_one: "{{count}} foto por enviar",
  photosWaiting_other: "{{count}} fotos por enviar",
  photosNotSent_one: "{{count}} foto no se envió",
  photosNotSent_other: "{{count}} fotos no se enviaron",
  strandedAnswers_one: "{{count}} tarea con respuestas sin enviar",
  strandedAnswers_other: "{{count}} tareas con respuestas sin enviar",

  photos_one: "{{count}} foto",
  photos_other: "{{count}} fotos",
  photosOf_one: "{{title}}: {{count}} foto",
  photosOf_other: "{{title}}: {{count}} fotos",
  otherPhotos: "Otros trabajos",
  sendingPhotos: "Enviando ahora",
  photosGoLast: "Las fotos se envían al final. El resto de tu trabajo no las espera.",
  tooSlow: "La conexión era demasiado lenta para una foto.",
  photosRefused_one: "{{count}} foto no le llegó a tu gerente.",
  photosRefused_other: "{{count}} fotos no le llegaron a tu gerente.",
  dismissPhotos_one: "Esta foto no se enviará.",
  dismissPhotos_other: "Estas fotos no se enviarán.",

  problem: "Reporte de problema",
  problemAt: "Problema en {{title}}",
  reportedAt: "Reportado: {{when}}",
  problemNotStored:
    "Este teléfono no pudo guardar el reporte. Libera espacio e inténtalo de nuevo.",
  problemNotSeen: "Tu gerente no tiene este reporte.",
  problemsRefused_one: "No se aceptó {{count}} reporte de problema.",
  problemsRefused_other: "No se aceptaron {{count}} reportes de problemas.",
  removed: "Ya no estás en la empresa a la que iba esto.",
  openedProblem: "De todos modos, tu gerente lo tiene como un problema.",
  readingOpenedProblem: "Ya se le avisó a tu gerente de la lectura fuera de rango.",
  readingWillBeReported: "De todos modos, la lectura fuera de rango se envía a tu gerente.",

  answersOutdone:
    "Esta tarea ya estaba completada, así que lo que pusiste aquí no se guardó en ella.",
  answersKept: "Tus respuestas quedaron en Trabajo sin enviar.",
  dismissAnswers: "Lo que pusiste, con sus fotos si las tiene, se borrará de este teléfono.",
  draftsTitle: "Pasos y reportes sin terminar",
  draftsHint: "Solo están en este teléfono, hasta que completes la tarea o envíes el reporte.",
  answersAtSignOut: "Se borrarán tus respuestas y fotos de {{titles}}.",
  problemDraftsAtSignOut_one: "Se borrará tu reporte de problema sin terminar.",
  problemDraftsAtSignOut_other: "Se borrarán tus {{count}} reportes de problemas sin terminar.",

  photosAtSignOut_one:
    "Falta enviar {{count}} foto. Queda en este teléfono y se envía cuando vuelvas a iniciar sesión aquí.",
  photosAtSignOut_other:
    "Falta enviar {{count}} fotos. Quedan en este teléfono y se envían cuando vuelvas a iniciar sesión aquí.",
  photosAtDeparture_one: "{{count}} foto aún no le llega a tu gerente.",
  photosAtDeparture_other: "{{count}} fotos aún no le llegan a tu gerente.",
  problemsAtSignOut_one:
    "Falta enviar {{count}} reporte de problema. Queda en este teléfono y se envía cuando vuelvas a iniciar sesión aquí.",
  problemsAtSignOut_other:
    "Falta enviar {{count}} reportes de problemas. Quedan en este teléfono y se envían cuando vuelvas a iniciar sesión aquí.",
  problemsAtDeparture_one: "{{count}} reporte de problema aún no le llega a tu gerente.",
  problemsAtDeparture_other: "{{count}} reportes de problemas aún no le llegan a tu gerente.",
} as const;
