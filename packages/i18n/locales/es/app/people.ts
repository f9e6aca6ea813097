export const people = {
  account: "Cuenta",
  save: "Guardar",
  privacy: "Privacidad",
  openInBrowser: "Abre esta dirección en un navegador.",
  invited: {
    to: "Te invitaron a {{company}}.",
    withCode: "Te invitaron a una empresa con el código {{code}}.",
    howToJoin: "Para unirte, crea una cuenta o inicia sesión si ya tienes una.",
    notValid: "Esta invitación ya no es válida. Pídele otra a tu gerente.",
  },
  alreadyMember:
    "Ya eres parte de {{company}}. Para usar otra invitación, primero sal de la empresa en Perfil.",
  unsentWork_one:
    "Falta enviar {{count}} tarea completada. Si te vas ahora, no contará. Envíala primero.",
  unsentWork_other:
    "Falta enviar {{count}} tareas completadas. Si te vas ahora, no contarán. Envíalas primero.",
  unsentFlags_one: "{{count}} cambio en un aviso aún no le llega a tu gerente.",
  unsentFlags_other: "{{count}} cambios en avisos aún no le llegan a tu gerente.",

  name: { title: "Cambiar nombre", done: "Nombre cambiado." },
  email: {
    title: "Cambiar correo",
    hint: "Con este correo iniciarás sesión, así que revísalo bien.",
    done: "Correo cambiado.",
  },
  password: {
    title: "Cambiar contraseña",
    hint: "Se cerrará la sesión en tus otros teléfonos y navegadores.",
    current: "Contraseña actual",
    done: "Contraseña cambiada.",
  },

  deletion: {
    title: "Eliminar cuenta",
    removed:
      "Se borran tu nombre, tu correo, tus fotos y tus notas, y se cierran todas tus sesiones.",
    kept: "Las empresas donde trabajaste conservan sus resultados y los pasos que hayas respondido, sin tu nombre.",
    leaves:
      "Sales de la empresa. Tus tareas pendientes y planeadas se justifican, o sus rutinas las pasan a otra persona. La empresa conserva sus resultados y los pasos que hayas respondido, sin tu nombre.",
    question: "¿Eliminar la cuenta {{email}}?",
    final: "No se puede deshacer.",
  },

  leave: {
    action: "Dejar la empresa",
    question: "¿Dejar {{company}}?",
    warning:
      "Pierdes el acceso de inmediato. La empresa conserva tu trabajo anterior, y solo puedes volver con una invitación.",
    left: "Se fue",
    cannotRestore: "Esta persona decidió irse. Solo puede volver con una invitación.",
  },

  standing: {
    lastManager:
      "Una empresa no puede quedarse sin gerente. Primero nombra gerente a otra persona.",
    alone:
      "No hay nadie más en la empresa. Si te vas, se cierra para siempre, sus códigos de invitación dejan de servir y se eliminan las fotos de sus tareas.",
  },

  departure: {
    tasks_one: "{{count}} tarea pendiente o planeada",
    tasks_other: "{{count}} tareas pendientes o planeadas",
    more: "y {{count}} más",
    handOn: "Pasar a",
    nobody: "Nadie",
    excused:
      "Las tareas que no pases a nadie se justifican y no cuentan en los resultados. Si la persona regresa, vuelven a contar las que no hayan vencido. Una tarea reabierta de un día pasado se queda y sí cuenta.",
    routines_one:
      "{{count}} tarea viene de una rutina, que la pasa a otra persona si hay alguien disponible.",
    routines_other:
      "{{count}} tareas vienen de rutinas, que las pasan a otra persona si hay alguien disponible.",
    sole_one: "Esta rutina se quedará sin nadie: {{names}}",
    sole_other: "Estas rutinas se quedarán sin nadie: {{names}}",
    soleHandedOn_one: "Esta rutina se pasa de forma definitiva: {{names}}",
    soleHandedOn_other: "Estas rutinas se pasan de forma definitiva: {{names}}",
    absent: "{{name}} no trabaja en fechas que tienen parte de este trabajo: {{dates}}.",
    left: "{{name}} se fue el {{date}}",
    removed: "Se quitó a {{name}} el {{date}}",
    wereExcused_one: "{{count}} tarea se justificó y nadie la tiene.",
    wereExcused_other: "{{count}} tareas se justificaron y nadie las tiene.",
    dismiss: "Descartar",
    dismissed_one: "{{count}} tarea sigue justificada.",
    dismissed_other: "{{count}} tareas siguen justificadas.",
    revoke_one: "Anular el código de invitación",
    revoke_other: "Anular los {{count}} códigos de invitación",
    revokeHint: "Con un código válido podría unirse de nuevo usando otro correo.",
  },

  link: {
    qrCode: "Código QR del enlace",
    copy: "Copiar enlace",
    onlyHere:
      "Este enlace solo sirve en este dispositivo. Abre Shiftpoints en la dirección que usa tu equipo y compártelo desde ahí.",
  },

  reset: {
    action: "Restablecer contraseña",
    title: "Enlace de contraseña para {{name}}",
    terms:
      "Muéstralo o envíalo solo a {{name}}: abre su cuenta. Se le dirá que tú lo creaste. Sirve una sola vez. Vence: {{when}}",
    message:
      "Elige una contraseña nueva de Shiftpoints en {{link}} antes de que venza el enlace ({{when}}).",
  },

  invites: {
    title: "Códigos vigentes",
    notDownloaded: "Los códigos de invitación aún no se han descargado.",
    none: "No hay códigos válidos",
    noneHint: "Crea uno y dáselo a quienes deban unirse.",
    state: "Usos: {{uses}} de {{maxUses}}. Vence: {{when}}",
    show: "Mostrar",
    showCode: "Mostrar {{code}}",
    revoke: "Anular",
    revokeCode: "Anular {{code}}",
    revokeQuestion: "¿Anular {{code}}?",
    revokeWarning: "Nadie más podrá unirse con este código. Quienes ya se unieron se quedan.",
  },

  company: {
    title: "Empresa",
    saved: "Empresa guardada.",
    zoneQuestion: "¿Cambiar la zona horaria a {{zone}}?",
    zoneWarning:
      "Las fechas y horas quedan como están escritas. Desde ahora, los días terminan según la zona nueva. Una tarea pendiente conserva el más largo de sus dos plazos.",
    zoneChanged: "La zona horaria de la empresa ahora es {{zone}}.",
  },

  firstSteps: {
    title: "Próximos pasos",
    hide: "Ocultar",
    hideNamed: "Ocultar próximos pasos",
    invite:
      "Aún no se une nadie más. Agrega personas por su nombre o dale un código de invitación a tu equipo.",
    shifts: "Define los turnos: toca a una persona y elige sus días de trabajo.",
    routine: "Crea una rutina: una lista de tareas que se repite sola.",
  },
} as const;
