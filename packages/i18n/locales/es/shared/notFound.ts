export const notFound = {
  Address: "No se encontró la dirección",
  Group: "No se encontró el grupo",
  Invite: "No se encontró el código de invitación",
  Member: "No se encontró a la persona",
  Photo: "No se encontró la foto",
  Problem: "No se encontró el problema",
  Routine: "No se encontró la rutina",
  Task: "No se encontró la tarea",
  Type: "No se encontró el tipo",
} as const;
