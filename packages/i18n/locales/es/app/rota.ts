export const rota = {
  title: "Horario",
  notDownloaded: "El horario de esta semana aún no se ha descargado.",
  off: "Libre",
  away: "Ausente",
  noShifts: "Sin turnos definidos",
  shifts: "Turnos {{hours}}",
  noTasks: "Sin tareas",
  planned: "{{count}} min planeados",
  remaining: "quedan {{count}} min",
  shortMinutes: "{{count}}m",
  legend:
    "Debajo de las horas están los minutos de trabajo planeado. El borde punteado marca un día con cambios.",
  noShiftsHint:
    "Toca un día para ponerle horas. La semana habitual se define en Equipo, al tocar a la persona.",
  changed: "distinto de lo habitual",
  cell: "{{name}}, {{date}}: {{duty}}",
  pastWeek: "Esa semana ya terminó y no se puede cambiar.",
  onlyLastNight: "Esa semana ya terminó. Solo se puede cambiar el domingo, hasta el mediodía.",
  firstShift:
    "Con su primer turno, {{name}} tendrá libres todos los días sin turno desde el {{date}}.",

  fields: {
    add: "Agregar un turno",
    remove: "Quitar turno {{number}}",
    addOn: "Agregar un turno el {{weekday}}",
    removeOn: "Quitar turno {{number}} del {{weekday}}",
    numbered: {
      start: "Inicio {{number}}",
      end: "Fin {{number}}",
    },
    numberedOn: {
      start: "Inicio {{number}}, {{weekday}}",
      end: "Fin {{number}}, {{weekday}}",
    },
    tooMany: "Un día puede tener hasta tres turnos.",
    overlap: "Los turnos de un día no pueden cruzarse.",
    tooLong: "Los turnos de un día deben caber en 24 horas.",
  },

  moves: {
    title_one: "Esto le quita {{count}} tarea de rutina a {{name}}",
    title_other: "Esto le quita {{count}} tareas de rutina a {{name}}",
    goTo_one: "{{count}} tarea pasa a {{name}}",
    goTo_other: "{{count}} tareas pasan a {{name}}",
    toNobody_one: "{{count}} tarea queda sin asignar",
    toNobody_other: "{{count}} tareas quedan sin asignar",
    later:
      "Las tareas se crean con dos semanas de anticipación. Las siguientes también siguen el horario.",
    cover: "Una rutina sin nadie espera en Hoy, donde puedes cubrir todas sus fechas de una vez.",
  },

  day: {
    notAway: "ya no está ausente",
    backThisDay: "Vuelve este día: {{duty}}",
    lastNightRuns:
      "El turno de anoche sigue en curso (fin: {{end}}). Para cambiarlo, abre el {{date}}.",
    asUsual: "como de costumbre",
    noShift: "sin turno",
    saving: "Guardando",
    usual: "Volver a lo habitual: {{duty}}",
    otherHours: "Otras horas",
    start: "Inicio",
    end: "Fin",
    saveHours: "Guardar horas",
    awayLonger: "Ausente más días",
    awayUntil: "Último día de ausencia",
    untilError: "Elige un día entre el {{from}} y el {{to}}.",
    markAway: "Marcar ausencia",
    backFromHere: "Vuelve a partir de este día",
    openDay: "Abrir sus tareas",
    saved: "{{name}}, {{date}}: {{duty}}",
  },

  copy: {
    action: "Copiar semana anterior",
    question: "¿Copiar los turnos de la semana {{from}} a la semana {{to}}?",
    warning_one: "Cambia {{count}} día. Los días pasados y las ausencias quedan igual.",
    warning_other: "Cambian {{count}} días. Los días pasados y las ausencias quedan igual.",
    overwrites_one: "Se reemplaza este día, que se definió por separado:",
    overwrites_other: "Se reemplazan estos {{count}} días, que se definieron por separado:",
    same: "Esta semana ya tiene los turnos de la anterior.",
    done: "Se copiaron los turnos de la semana anterior.",
  },

  left: {
    none: "A {{name}} no le queda nada por hacer ese día.",
    count_one: "{{name}} aún tiene {{count}} tarea",
    count_other: "{{name}} aún tiene {{count}} tareas",
    goesTo: "pasa a {{name}}",
    stays: "no hay nadie en turno",
    share: "Repartir entre quienes están en turno",
    keep: "Dejar así",
    open: "Repartir sus tareas",
  },

  pattern: {
    holdsFrom: "A partir del",
    notPast: "Elige hoy o una fecha posterior. Un día pasado nunca cambia.",
    none: "Sin turnos",
    later: "Hasta que empiecen estos",
    from: "Desde el {{date}}: {{shifts}}",
    replaceLater: "Reemplazar estos también",
    nowSaved:
      "Alguien más guardó otros turnos ({{shifts}}). Guarda de nuevo para poner los tuyos en su lugar.",
  },

  warning: {
    away: "{{name}} está ausente el {{date}}.",
    off: "{{name}} tiene libre el {{date}}.",
    outside: "Queda fuera del turno de {{name}} ({{hours}}).",
  },
} as const;
