export const team = {
  title: "Equipo",
  notDownloaded: "El equipo aún no se ha descargado.",
  members_one: "{{count}} persona",
  members_other: "{{count}} personas",
  rates: "Cumplimiento, {{week}}",
  you: "{{name}} (tú)",
  namesake: "{{name}} ({{email}})",
  role: { employee: "Personal", manager: "Gerente" },
  removed: "Ya no está",
  nothingCounted: "Sin tareas que cuenten",
  assign: "Asignar tarea",

  backups: {
    restored:
      "Se restauró un respaldo ({{at}}) y los datos volvieron a un momento anterior ({{backTo}}). Hay que ingresar de nuevo lo que se guardó entre esos dos momentos.",
    stopped:
      "Los respaldos se detuvieron. El último se hizo el {{date}}. Díselo a quien administra tu servidor de Shiftpoints.",
    neverMade:
      "Los respaldos están fallando y aún no hay ninguno. Díselo a quien administra tu servidor de Shiftpoints.",
  },

  invite: {
    create: "Nueva invitación",
    title: "Código de invitación",
    terms_one: "Sirve para {{count}} persona. Vence: {{when}}",
    terms_other: "Sirve para {{count}} personas. Vence: {{when}}",
    copy: "Copiar código",
    copied: "Copiado",
    share: "Compartir",
    message:
      "Únete a {{company}} en Shiftpoints desde {{link}} o con el código de invitación {{code}}. Vence: {{when}}",
    notPassedOn: "Eso no funcionó aquí. Selecciona el texto para copiarlo o muestra el código QR.",
  },

  member: {
    title: "Persona",
    gone: "Esta persona no está en tu equipo",
    openWeek: "Abrir semana",
    access: "Rol y acceso",
    promote: {
      action: "Nombrar gerente",
      question: "¿Nombrar gerente a {{name}}?",
      warning: "Podrá asignar tareas, ver el trabajo de todo el equipo y quitar personas.",
      done: "{{name}} ahora es gerente.",
    },
    demote: {
      action: "Quitar rol de gerente",
      question: "¿Quitarle el rol de gerente a {{name}}?",
      warning: "Solo verá su propio trabajo, y no podrá asignar tareas ni abrir Equipo.",
      done: "{{name}} ya no es gerente.",
    },
    remove: {
      action: "Quitar de la empresa",
      question: "¿Quitar a {{name}} de la empresa?",
      warning:
        "Pierde el acceso la próxima vez que actualice. Su trabajo anterior y sus puntos se conservan, y gerencia puede reincorporar a esta persona.",
      done: "{{name}} ya no está en la empresa.",
    },
    restore: {
      action: "Reincorporar a la empresa",
      question: "¿Reincorporar a {{name}} a la empresa?",
      warning:
        "Recupera su rol, su trabajo anterior, sus puntos y las tareas que no hayan vencido ni pasado a otra persona.",
      done: "{{name}} volvió a la empresa.",
    },
  },

  shifts: {
    title: "Turnos",
    hint: "La semana habitual, en la zona horaria de la empresa. Cambia días sueltos en Horario.",
    start: "Inicio, {{weekday}}",
    end: "Fin, {{weekday}}",
    save: "Guardar turnos",
    saved: "Turnos guardados.",
    incomplete: "Escribe el inicio y el fin de cada turno.",
  },

  types: {
    title: "Tipos de tarea",
    notDownloaded: "Los tipos de tarea aún no se han descargado.",
    hint: "Un nombre o color nuevo también se ve en las tareas que ya son de ese tipo.",
    add: "Agregar un tipo",
    edit: "Editar {{name}}",
    editRetired: "Editar {{name}}, retirado",
    retired: "Retirado",
    retire: "Retirar este tipo",
    bringBack: "Volver a usar este tipo",
    wasRetired: "“{{name}}” ya no se puede elegir. Sus tareas y resultados se conservan.",
    wasBroughtBack: "“{{name}}” se puede elegir de nuevo.",
    name: "Nombre",
    color: "Color",
    saved: "Se guardó “{{name}}”.",
    colors: {
      own: "Actual",
      grey: "Gris",
      blue: "Azul",
      amber: "Ámbar",
      green: "Verde",
      red: "Rojo",
      purple: "Morado",
      pink: "Rosa",
      teal: "Turquesa",
    },
  },

  form: {
    editTitle: "Editar tarea",
    assignee: "Responsable",
    chooseAssignee: "Elige a una persona",
    searchAssignee: "Nombre",
    title: "Título",
    description: "Descripción",
    optional: "Opcional",
    type: "Tipo",
    date: "Fecha",
    start: "Hora de inicio",
    duration: "Duración (min)",
    points: "Puntos",
    range: "De {{min}} a {{max}}",
    chooseDate: "Elige una fecha",
    chooseTime: "Elige una hora",
    pastMidnight:
      "Esta tarea pasaría de la medianoche. Cuenta como vencida si no se completa antes.",
    staysMissed: "Esta fecha ya pasó. La tarea sigue vencida, a menos que la reabras.",
    movesToToday:
      "Su día ya terminó, así que se mueve a hoy. En su día original queda como vencida.",
    missStays: "En su día original queda como vencida. Puedes justificarla ahí.",
    lastNightRuns:
      "El turno de anoche sigue en curso (fin: {{end}}). Para ese turno, elige el {{date}}.",
    overnightHint:
      "Para trabajo de noche: se puede completar hasta las {{time}} del día siguiente.",
    overnightChosen:
      "Empieza el {{startDate}} ({{start}}). Cuenta para el {{countsOn}} y vence el {{date}} ({{time}}).",
    pastNight: "Esta tarea pasaría de las {{time}} y cuenta como vencida si no se completa antes.",
    stale:
      "No se guardó: esta tarea cambió. Revísala arriba y guarda de nuevo. Lo que escribiste sigue aquí.",
    staleCompleted: "No se guardó: esta tarea ya se completó, y hay que reabrirla para editarla.",
    taskNow: "La tarea como está ahora",
    yourVersion: "Tu versión",
    checkFields: "No se guardó. Revisa los campos marcados.",
    saveAndAdd: "Guardar y crear otra",
    assigned: "Se asignó “{{title}}” a {{name}}.",
    saved: "Tarea guardada.",
  },

  task: {
    heading: "Administrar",
    assignedTo: "Asignada a {{name}}",
    edit: "Editar o reasignar",
    delete: "Eliminar tarea",
    deleteQuestion: "¿Eliminar “{{title}}”?",
    deleteWarning: "Deja de contar en el cumplimiento. No se puede deshacer.",
    deleted: "Tarea eliminada.",
    reopen: "Reabrir tarea",
    reopenQuestion: "¿Reabrir “{{title}}”?",
    reopenCompleted: {
      endOfDay:
        "Se descuentan sus puntos y su nota queda solo en el historial. Ahora vence el {{date}} al final del día.",
      atTime:
        "Se descuentan sus puntos y su nota queda solo en el historial. Ahora vence el {{date}} ({{time}}).",
    },
    reopenMissed: {
      endOfDay: "Se puede completar de nuevo. Ahora vence el {{date}} al final del día.",
      atTime: "Se puede completar de nuevo. Ahora vence el {{date}} ({{time}}).",
    },
    reopened: "Tarea reabierta.",
    notReopened: {
      completed: "No se reabrió: esta tarea se completó mientras tanto.",
      changed: "No se reabrió: esta tarea cambió mientras tanto. Revísala e inténtalo de nuevo.",
    },
    notDeleted: {
      completed: "No se eliminó: esta tarea se completó mientras tanto.",
      changed: "No se eliminó: esta tarea cambió mientras tanto. Revísala e inténtalo de nuevo.",
    },
    unsent: "Se podrá reabrir cuando se haya enviado como completada.",
  },
} as const;
