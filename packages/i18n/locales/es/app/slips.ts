export const slips = {
  add: {
    title: "Agregar personas",
    hint: "No necesitan correo. Puedes planear su trabajo desde ya, y cada persona entra escaneando un código.",
    names: "Nombres ({{language}})",
    namesHint: "Un nombre por línea, de quienes leen este idioma.",
    none: "Escribe al menos un nombre",
    tooMany: "Agrega como máximo {{most}} personas a la vez",
    tooLong: "Un nombre puede tener hasta {{most}} caracteres. Pon cada uno en su propia línea.",
    save_one: "Agregar a {{count}} persona",
    save_other: "Agregar a {{count}} personas",
    done_one: "Se agregó a {{count}} persona.",
    done_other: "Se agregó a {{count}} personas.",
    namesakeQuestion: "¿Agregar un nombre repetido?",
    namesakeWarning:
      "Estos nombres quedarían repetidos en el equipo: {{names}}. Si son personas distintas, una inicial ayuda a distinguirlas.",
  },

  list: {
    title: "Códigos de acceso",
    notSignedIn: "Aún no inicia sesión",
    waiting_one: "{{count}} persona aún no inicia sesión",
    waiting_other: "{{count}} personas aún no inician sesión",
    hint: "Imprime una papeleta para cada persona o muéstrale su código. Un código nuevo anula el anterior.",
    lastCode: "Último código: {{when}}, de {{name}}",
    show: "Código",
    showFor: "Código para {{name}}",
    print_one: "Imprimir {{count}} papeleta",
    print_other: "Imprimir {{count}} papeletas",
    printNone: "Imprimir papeletas",
    none: "Todo el equipo ya inició sesión",
    noneHint: "Si alguien necesita un código nuevo, toca su nombre en Equipo.",
  },

  code: {
    action: "Nuevo código de acceso",
    question: "¿Crear un código nuevo para {{name}}?",
    replaces: "Su código o papeleta anterior dejará de funcionar.",
    signsOut: "Al usarlo, se cierra su sesión en otros teléfonos.",
    clears: "Al usarlo, se cierra su sesión en otros teléfonos y se quitan su correo y contraseña.",
    title: "Código de acceso para {{name}}",
    terms: "Muéstralo o envíalo solo a {{name}}: abre su cuenta.",
    message: "Entra a Shiftpoints como {{name}}: {{link}}",
    print: "Imprimir papeleta",
    needsCredentials:
      "Para ser gerente se necesita correo y contraseña. {{name}} puede agregarlos en Perfil.",
  },

  slip: {
    scan: "Escanea este código con la cámara de tu teléfono para ver tus tareas.",
    terms: "Es solo para ti y funciona una vez. Vence: {{date}}, {{time}}",
  },

  link: {
    title: "Entrar con un código",
    entrance: "¿Sin correo? Usa un código",
    howTo: "Pide un código de acceso a tu gerente y escanéalo con la cámara de este teléfono.",
    paste: "O pega su enlace",
    notALink: "Ese no es un enlace de acceso de este servidor",
    open: "Continuar",
    greeting: "Hola, {{name}}",
    at: "Con un toque verás tus tareas en {{company}}.",
    signIn: "Entrar como {{name}}",
    clears:
      "Esto quita el correo y la contraseña de tu cuenta. Puedes volver a agregarlos después.",
    notValid: "Este código ya no funciona",
    notValidHint: "Ya se usó, se reemplazó o venció. Tu gerente puede crear uno nuevo.",
    stay: "Continuar como {{name}}",
    switchQuestion: "¿Cerrar la sesión de {{name}} en este teléfono?",
    switchKeeps_one:
      "{{name}} tiene {{count}} cambio por enviar. Se guarda en este teléfono y se enviará cuando vuelva a iniciar sesión aquí.",
    switchKeeps_other:
      "{{name}} tiene {{count}} cambios por enviar. Se guardan en este teléfono y se enviarán cuando vuelva a iniciar sesión aquí.",
    switchNeedsCode: "{{name}} necesitará un código nuevo de su gerente para volver a entrar.",
  },

  account: {
    signOutWarning: "Tu cuenta no tiene correo, así que necesitarás un código nuevo de tu gerente.",
    ended:
      "Tu sesión terminó. Pide un código nuevo a tu gerente y ábrelo en este teléfono. El trabajo por enviar está guardado y se enviará entonces.",
    codeMadeTitle: "Se creó un código de acceso para ti",
    codeMade: "{{name}} creó un código de acceso para ti el {{date}}.",
    codeMadeAdvice: "Un código abre tu cuenta. Si no recibiste alguno, pregunta quién lo tiene.",
    add: "Agregar correo y contraseña",
    addHint: "Así podrás iniciar sesión en cualquier teléfono, sin código.",
    added: "Se agregaron el correo y la contraseña.",
    beforeJoining:
      "Tu gerente puede reincorporarte a tu empresa. Para cualquier otra empresa, primero debes agregar abajo un correo y una contraseña.",
    leaveWarning:
      "Tu acceso termina de inmediato. La empresa conserva tu trabajo anterior. Para volver, habla con tu gerente.",
  },
} as const;
