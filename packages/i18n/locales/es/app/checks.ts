export const checks = {
  pass: "Aprobar",
  sendBack: "Devolver",
  waiting: "Está esperando su revisión.",
  ownWork: "Otra persona tiene que revisar tu propio trabajo.",
  passedBy: "Aprobada por {{name}}: {{when}}",
  sentBackBy: "Devuelta por {{name}}: {{when}}",
  dueAgain: {
    endOfDay: "Hay que hacerla de nuevo antes de que termine el {{date}}.",
    atTime: "Hay que hacerla de nuevo. Plazo: {{date}}, {{time}}.",
  },
  noteHint: "La lee quien hizo la tarea.",
  noteNeeded: "Escribe qué hay que corregir.",
  share: "{{name}} ({{count}})",
  doneBy: "Trabajo de {{names}}.",
} as const;
