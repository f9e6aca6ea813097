export const groups = {
  title: "Grupos",
  notDownloaded: "Los grupos aún no se han descargado.",
  empty: "Aún no hay grupos",
  emptyHint:
    "Crea uno por cada sede, departamento o cliente, y nombra a su líder. Un equipo pequeño no los necesita.",
  group: "Grupo",
  none: "Sin grupo",
  memberOf: "En {{groups}}",
  leadOf: "Líder de {{groups}}",
  ledBy: "A cargo de {{names}}",
  noLead: "Sin líder",
  people_one: "{{count}} persona",
  people_other: "{{count}} personas",
  andMore: "{{names}} y {{more}} más",
  create: "Nuevo grupo",
  gone: "Este grupo ya no existe",

  form: {
    name: "Nombre",
    people: "Personas",
    leads: "Líderes",
    nobody: "Nadie todavía",
    search: "Nombre o grupo",
    leadsHint:
      "Cada líder planea y revisa el trabajo de este grupo, y ve los días y resultados de su gente. No puede cambiar sus propias tareas.",
    stale:
      "No se guardó: este grupo cambió. Aquí lo ves como está ahora, con tus cambios. Revísalo y guarda de nuevo.",
    saved: "Se guardó “{{name}}”.",
  },

  remove: {
    action: "Eliminar grupo",
    question: "¿Eliminar “{{name}}”?",
    warning:
      "Su gente sigue en la empresa, con sus tareas y rutinas. Sus líderes dejan de dirigirlo. El trabajo anterior conserva este nombre en los reportes. No se puede deshacer.",
    done: "Se eliminó “{{name}}”.",
  },

  staysLead: "Seguirá siendo líder, y solo verá su propio trabajo y el de los grupos que dirige.",
  inviteInto: "Invitar a un grupo",
  invitedInto: "Quien se una con este código entra en {{name}}.",
} as const;
