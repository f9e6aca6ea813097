export const sharedLists = {
  late_one: "{{count}} tarea compartida atrasada",
  late_other: "{{count}} tareas compartidas atrasadas",
  notDone: "Sin hacer: {{titles}}",
  tooMany:
    "Hay demasiadas tareas compartidas para mostrarlas aquí. Están todas en el archivo de tareas de Reportes.",
  give: "Asignar a alguien",
  reasonHint: "Opcional. Queda en el historial de la tarea.",
  onList: "Está en una lista compartida y no cuenta en contra de nadie.",
  doneBy: "La hizo {{name}}, de una lista compartida",
  returns: "Vuelve a su lista, para cualquiera.",
  cameSecond: "Llegó después, así que no dio puntos",
  allPoints: "todos los puntos son de listas compartidas",
  pointsElsewhere: "Sus puntos los tienen quienes las hicieron.",
  unpaid: "Las tareas que escribas o cambies aquí no te dan puntos. A tus colegas sí.",
} as const;
