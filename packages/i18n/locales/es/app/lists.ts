export const lists = {
  title: "Para cualquiera",
  hint: "Quien haga primero una tarea gana sus puntos.",
  unnamed: "Lista de una rutina terminada",
  notLoaded: "No se pudieron actualizar estas listas. {{cause}}",
  doneBy: "La hizo {{name}}: {{when}}",
  doneByYou: "La hiciste tú: {{when}}",
  listedBy: "Agregada por",
  onWeek: "Las tareas para cualquiera aparecen en Semana cuando llega su día.",
  howItCounts:
    "Una tarea para cualquiera da sus puntos, pero no cuenta para el cumplimiento, el bono ni una racha.",
  unpaid: "Tú escribiste, cambiaste o reabriste esta tarea, así que no te da puntos.",
  plus: "más {{count}} para cualquiera",
  only_one: "{{count}} tarea para cualquiera hecha",
  only_other: "{{count}} tareas para cualquiera hechas",
  noRate: "Las tareas para cualquiera dan puntos, pero no cuentan para el cumplimiento.",
  noRateBefore: "solo tareas para cualquiera en el periodo anterior",
  noneAssigned: "Sin tareas asignadas",

  beside: {
    noneOpen: "No hay tareas asignadas por hacer",
    emptyDay: "No hay tareas asignadas este día.",
    onlyMissed_one: "No hay tareas asignadas pendientes. {{count}} vencida.",
    onlyMissed_other: "No hay tareas asignadas pendientes. {{count}} vencidas.",
    onlyTonight_one: "No hay tareas asignadas pendientes. Hay {{count}} planeada para esta noche.",
    onlyTonight_other:
      "No hay tareas asignadas pendientes. Hay {{count}} planeadas para esta noche.",
    today: {
      allDone: "Las tareas asignadas para hoy están hechas.",
      nothing: "Hoy no hay tareas asignadas.",
    },
    night: {
      allDone: "Las tareas asignadas para este turno están hechas.",
      nothing: "No hay tareas asignadas en este turno.",
    },
  },

  wasFirst_one: "{{names}} terminó primero.",
  wasFirst_other: "{{names}} terminaron primero.",
  cameSecond: "{{name}} terminó primero. Tu trabajo queda en el historial de la tarea, sin puntos.",
  pointsGoBack_one: "No tienes el punto que viste ({{count}}).",
  pointsGoBack_other: "No tienes los {{count}} puntos que viste.",
  inHistory: {
    note: "Tu nota está en el historial de la tarea.",
    answers: "Tus respuestas están en el historial de la tarea.",
    both: "Tu nota y tus respuestas están en el historial de la tarea.",
  },
  entered: "Lo que pusiste",
  enteredHint: "Si también trabajaste en ella, envía esto al historial de la tarea. No da puntos.",
  badReading: "Una lectura tuya está fuera de rango. Envíala para que tu gerente lo sepa.",
  sendEntered: "Enviar lo que puse",
} as const;
