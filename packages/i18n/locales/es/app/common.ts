export const common = {
  appName: "Shiftpoints",
  back: "Atrás",
  cancel: "Cancelar",
  confirm: "Confirmar",
  done: "Listo",
  save: "Guardar",
  search: "Buscar",
  noMatch: "Sin resultados",
  noMatchHint: "Revisa lo que escribiste o usa menos palabras.",
  discardQuestion: "¿Salir sin guardar?",
  discardWarning: "Se perderá lo que escribiste aquí.",
  retry: "Reintentar",
  loading: "Cargando",
  noRate: "—",
  isOnTrack: "Al día",
  onTrack_one: "Al día: falta {{count}}",
  onTrack_other: "Al día: faltan {{count}}",
  nightOf: "Noche del {{date}}",
  percent: "{{percent}}%",
  points_one: "{{count}} punto",
  points_other: "{{count}} puntos",
  tasks_one: "{{count}} tarea",
  tasks_other: "{{count}} tareas",
  minutes: "{{count}} min",
  timeExample: "Escribe una hora como {{example}}",
  tabs: {
    Week: "Semana",
    Today: "Hoy",
    Performance: "Desempeño",
    Team: "Equipo",
    Rota: "Horario",
    Routines: "Rutinas",
    Reports: "Reportes",
    Profile: "Perfil",
  },
} as const;

export const calendar = {
  today: "Hoy",
} as const;

export const errors = {
  noConnection: "No hay conexión con el servidor.",
  timeout: "El servidor no respondió en 15 segundos.",
  foreignAnswer: "Respondió algo que no es el servidor. Quizá esta red pide iniciar sesión.",
  tokenDropped: "Un proxy delante del servidor quita el encabezado Authorization.",
  noServer: "La app aún no tiene la dirección del servidor de tu empresa.",
  needsUpdate: "Hay que actualizar la app: no puede leer la respuesta del servidor.",
  keychain: "No se pudo leer el almacenamiento seguro del teléfono.",
  noRoomForFile:
    "Este teléfono no tiene espacio para el archivo. Libera espacio e inténtalo de nuevo.",
  unknown: "Algo salió mal en este teléfono.",
  needsConnection:
    "Para esto necesitas conexión. {{cause}} Inténtalo de nuevo cuando tengas internet.",
  crashed: "No se pudo mostrar esta pantalla",
  crashedHint: "El trabajo que completaste sigue guardado en este teléfono.",
} as const;
