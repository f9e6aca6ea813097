export const importFault = {
  nothingImported: "No se importó nada. Fila {{row}}, $t(exported.heading.{{column}}): {{cause}}",
  columnTwice: "El encabezado tiene la columna “$t(exported.heading.{{column}})” más de una vez",
  noColumn: "El encabezado no tiene la columna “$t(exported.heading.{{column}})”",
  noHeader:
    "Envía un archivo CSV, TSV o xlsx con estos encabezados: asignado a, título, fecha, inicio, minutos, puntos, tipo, descripción",
  tooManyTasks: "Un archivo puede tener hasta {{most}} tareas",
  spareCells: "La fila {{row}} tiene más celdas que el encabezado",
  noMember: "Nadie tiene el nombre o correo “{{cell}}”",
  namesakes: "Dos personas se llaman “{{cell}}”. Usa el correo",
  markedNamesakes:
    "Dos personas se llaman “{{cell}}”. Usa el correo o la marca que aparece en Equipo, como en “{{example}}”",
  failedFormula: "La fórmula de esta celda da el error “{{cell}}”",
  lostResult: "Un archivo xls puede perder el resultado de esta fórmula. Guarda el libro como xlsx",
  noType: "No existe el tipo de tarea “{{cell}}”",
  notADate: "“{{cell}}” no es una fecha. Escríbela como AAAA-MM-DD",
  twoDates: "“{{cell}}” puede ser {{dayFirst}} o {{monthFirst}}",
  notATime: "“{{cell}}” no es una hora. Escríbela como 09:30",
  yesOrNo: "Escribe sí o no",
  damaged: "No se pudo leer el archivo. Guárdalo como xlsx o CSV, sin contraseña.",
  openDocument:
    "Este es un archivo OpenDocument (.ods). Elige Archivo → Guardar como, y el tipo xlsx.",
  openQuote: "La fila {{row}} tiene comillas sin cerrar",
  unpacksTooLarge: "El libro puede ocupar hasta {{megabytes}} MB sin comprimir",
  tooManyCells:
    "Una hoja puede abarcar hasta {{millions}} millones de celdas. Copia las tareas a una hoja nueva.",
  tooMuchText:
    "Un archivo puede tener hasta {{millions}} millones de caracteres. Su fila más larga es la {{row}}",
  tooMuchTime:
    "Leer el archivo toma demasiado tiempo. Copia las tareas a un archivo nuevo y envíalo.",
  tooMuchMemory:
    "Leer el archivo requiere demasiada memoria. Copia las tareas a un archivo nuevo y envíalo.",
  encoding: "Indica una codificación, como windows-1250",
  noSheet: "El libro no muestra ninguna hoja con este nombre",
} as const;
