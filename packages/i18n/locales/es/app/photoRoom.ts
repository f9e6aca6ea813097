export const photoRoom = {
  megabytes: "{{size}} MB",
  gigabytes: "{{size}} GB",
  used: "Las fotos ocupan {{used}} de los {{quota}} de tu empresa.",
  warning: {
    nearly_full:
      "Las fotos ocupan {{used}} de los {{quota}} de tu empresa. Cuando se llenen, las fotos nuevas esperarán en los teléfonos. Guarda las fotos por menos tiempo o pide más espacio a quien administra tu servidor.",
    full: "Ya se llenaron los {{quota}} para fotos de tu empresa, así que las fotos nuevas esperan en los teléfonos. Guarda las fotos por menos tiempo o pide más espacio a quien administra tu servidor.",
    disk_full:
      "El servidor no tiene espacio para fotos, así que las nuevas esperan en los teléfonos. Díselo a quien administra tu servidor.",
  },
  choose: "Elegir cuánto tiempo guardar las fotos",
  keepFor: "Guardar las fotos",
  always: "Para siempre",
  days: "{{days}} días",
  years_one: "{{count}} año",
  years_other: "{{count}} años",
  deletesNone: "Ninguna foto se elimina por ser antigua.",
  deletesOlder:
    "Cada noche se eliminan para siempre las fotos de más de {{time}}. Se conservan las de un problema abierto, una tarea con aviso o una tarea por revisar. Las lecturas y las notas no se eliminan.",
  question: "¿Guardar las fotos por {{time}}?",
  noneYet: "Todavía no se eliminaría ninguna foto.",
  tonight_one:
    "{{count}} foto ({{size}}) ya tiene esa antigüedad y se eliminará esta noche. No se puede deshacer.",
  tonight_other:
    "{{count}} fotos ({{size}}) ya tienen esa antigüedad y se eliminarán esta noche. No se puede deshacer.",
} as const;
