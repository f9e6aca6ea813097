export const privacy = {
  title: "Privacidad · Shiftpoints",
  heading: "Privacidad en Shiftpoints",
  intro:
    "Tus datos están en este servidor. Tu gerente puede decirte quién lo administra. Shiftpoints no tiene publicidad ni rastreo, y no lee tu ubicación ni tus contactos.",
  storedHeading: "Qué se guarda",
  identity: "Tu nombre, tu idioma, y tu correo y tu foto si los diste.",
  password: "Una huella (hash) de tu contraseña, nunca la contraseña.",
  membership: "Tu empresa, tu rol y tus grupos, tus turnos y tus días de ausencia.",
  work: "Tus tareas, cuándo las completaste, tus notas y avisos, tus puntos e insignias, y el historial de cada tarea.",
  answers:
    "Tus respuestas a los pasos de una tarea, como marcas y lecturas, y cada revisión de tu trabajo por un gerente.",
  problems:
    "Los problemas que reportas, o que se abren por un aviso o una lectura tuya, y cómo se cerraron.",
  photos:
    "Las fotos que tomas para una tarea o un problema, sin su ubicación ni otros datos de la cámara. Se guardan hasta que se elimine tu cuenta o se cierre la empresa, salvo que sus gerentes elijan menos tiempo.",
  phones:
    "Tus ajustes de notificaciones, tus notificaciones de los últimos tres días y, de cada teléfono en el que iniciaste sesión, un id al azar, su plataforma y su dirección para notificaciones.",
  links: "Qué gerente creó un enlace para tu cuenta, y cuándo.",
  attempts:
    "El número de contraseñas incorrectas, códigos de invitación incorrectos y correos para restablecer la contraseña, por una hora como máximo.",
  log: "En el registro del servidor, el tipo y la hora de cada solicitud con el id de tu cuenta, y en qué parte de su código falló la app.",
  onPhone:
    "Tu teléfono guarda una copia de tu trabajo para funcionar sin señal. Se borra al cerrar sesión, salvo el trabajo y las fotos que no se han enviado.",
  readersHeading: "Quién lo ve",
  readers:
    "Los gerentes de tu empresa ven tu nombre, correo, foto, turnos, tareas, notas, respuestas, problemas, fotos del trabajo y resultados. Pueden imprimirlos o exportarlos, y entregarlos a otros. Pueden crear un enlace para restablecer la contraseña de alguien del personal, o para que inicie sesión alguien a quien agregaron por su nombre. Los líderes de un grupo ven lo mismo de su gente y su trabajo, pero no pueden crear enlaces. El resto del personal no ve tu trabajo ni tus notas, pero quien recibe una de tus tareas ve en su historial quién hizo qué, y puede ver las fotos que se tomaron para ella. Las personas de una lista compartida ven quién completó cada una de sus tareas y cuándo. Quien administra el servidor puede leer todo lo que se guarda. Los correos para restablecer la contraseña pasan por el servicio de correo que haya elegido.",
  changingHeading: "Cambiar y eliminar",
  changing:
    'En <a href="/app/profile">Perfil, en Cuenta</a>, puedes cambiar tu nombre, correo y contraseña, salir de tu empresa y eliminar tu cuenta. Una empresa en la que ya no estás conserva tu nombre y tu correo como estaban cuando te fuiste.',
  deleting:
    "Al eliminar la cuenta se borran de inmediato tu nombre, correo, todas tus fotos, notas, textos de problemas, teléfonos y sesiones. La empresa conserva sus tareas, los pasos que marcaste, tus lecturas y sus problemas, turnos y resultados bajo “Exintegrante”, con lo que escribieron sus gerentes. Los respaldos anteriores contienen tus datos hasta que los borre quien administra el servidor.",
} as const;
