export const mail = {
  reset: {
    subject: "Restablece tu contraseña de Shiftpoints",
    open: "Abre este enlace para elegir una nueva contraseña de Shiftpoints. Sirve una sola vez y vence en una hora.",
    notYou: "Si no lo pediste, ignora este correo. Tu contraseña sigue igual.",
  },
  resetNotice: {
    subject: "Tu gerente creó un enlace para restablecer tu contraseña de Shiftpoints",
    made: "Tu gerente, {{name}}, creó un enlace para que elijas una nueva contraseña de Shiftpoints. Sirve una sola vez y vence en una hora.",
    notYou:
      "Si no lo pediste, cambia tu contraseña: así se anula el enlace. Si tu contraseña ya no funciona, usa “¿Olvidaste tu contraseña?”.",
  },
  signInNotice: {
    subject: "Tu gerente creó un enlace para iniciar sesión en tu cuenta de Shiftpoints",
    made: "Tu gerente, {{name}}, creó un enlace para iniciar sesión en tu cuenta de Shiftpoints. Sirve una sola vez y vence en {{days}} días.",
    notYou:
      "Al usarlo se borran tu correo y tu contraseña, y se cierra la sesión en tus otros teléfonos. Si no lo pediste, habla con tu gerente.",
  },
} as const;
