export const steps = {
  progress: "Llevas {{answered}} de {{total}}",
  withUnit: "{{label}} ({{unit}})",
  takePhoto: "Tomar foto",
  retakePhoto: "Repetir foto",
  named: "{{action}}: {{label}}",
  missing_one: "Te falta {{count}} paso.",
  missing_other: "Te faltan {{count}} pasos.",
  whatDidYouDo: "¿Qué hiciste al respecto?",
  whatDidYouDoHint: "Es la nota de la tarea. Ganas los mismos puntos.",
  noteMissing: "Hay una lectura fuera de rango. Escribe qué hiciste.",
  noteNeeded: "Escribe unas palabras. Ganas los mismos puntos.",
} as const;
