export const server = {
  title: "El servidor de tu empresa",
  hint: "Tu gerente sabe la dirección. También sirve cualquier enlace a Shiftpoints de tu empresa.",
  address: "Dirección del servidor",
  example: "Por ejemplo, tareas.example.com",
  connect: "Conectar",
  change: "Cambiar servidor",
  current: "Servidor: {{host}}",
  signsOut:
    "Después tendrás que iniciar sesión de nuevo. El trabajo sin enviar se conserva para su propio servidor.",
  notAnAddress: "Escribe una dirección, como tareas.example.com",
  needsHttps: "Fuera de tu propia red, la dirección debe empezar con https://",
  plainHttpRefused:
    "Android solo deja que esta app use direcciones que empiecen con https://. Pídele una a tu gerente.",
  notReached: "No hay respuesta de {{host}}. Revisa lo que escribiste y tu conexión.",
  notOurs: "{{host}} no es un servidor de Shiftpoints, o antes pide iniciar sesión en otra página.",
  enterAddress: "Escribir dirección",
  openLogin: "Abrir página de acceso",
  link: {
    openInApp: "Abrir en la app",
    withoutApp: "Si no tienes la app instalada, continúa aquí.",
    asks: "Este enlace es para {{host}}. Conéctate solo si es el servidor de tu empresa.",
    notUsable: "Ese enlace es de un servidor que esta app no puede usar. Ábrelo en tu navegador.",
  },
  obstacles: {
    noServer: "Escribe el servidor de tu empresa para enviar y recibir trabajo.",
    foreignAnswer: "Esta red o el proxy de tu empresa te pide iniciar sesión.",
    tokenDropped: "El proxy de tu empresa bloquea la app. Díselo a quien administra el servidor.",
  },
} as const;
