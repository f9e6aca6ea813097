export const badge = {
  first_task: {
    name: "Primera tarea",
    description: "Tu primera tarea completada.",
    rule: "Completa una tarea.",
  },
  streak_5: {
    name: "Cinco seguidos",
    description: "Cinco días de trabajo seguidos con todo hecho.",
    rule: "Completa todas las tareas cinco días de trabajo seguidos.",
  },
  week_100pct: {
    name: "Semana perfecta",
    description: "Una semana entera al 100%.",
    rule: "Termina una semana con todas sus tareas completadas.",
  },
  points_500: {
    name: "500 puntos",
    description: "500 puntos ganados en total.",
    rule: "Gana 500 puntos.",
  },
  points_2000: {
    name: "2,000 puntos",
    description: "2,000 puntos ganados en total.",
    rule: "Gana 2,000 puntos.",
  },
} as const;
