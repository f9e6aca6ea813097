export const tooMany = {
  signUps: "Demasiadas cuentas nuevas en este servidor: el límite es de {{most}} al día",
  invitedSignUps:
    "Demasiadas cuentas nuevas con invitaciones de esta empresa: el límite es de {{most}} al día",
  signUpsByCode: "Demasiadas cuentas nuevas con un código: el límite es de {{most}} al día",
  addedPeople: "Demasiadas personas agregadas a esta empresa: el límite es de {{most}} al día",
  newCompanies: "Demasiadas empresas nuevas en este servidor: el límite es de {{most}} al día",
  resetMails:
    "Demasiados correos para cambiar la contraseña: el límite es de {{most}} en {{minutes}} minutos",
  noticeMails:
    "Demasiados correos sobre un enlace: el límite es de {{most}} en {{minutes}} minutos",
  wrongPasswords:
    "Demasiadas contraseñas incorrectas: el límite es de {{most}} en {{minutes}} minutos",
  problems: "Demasiados problemas reportados: el límite es de {{most}} en {{minutes}} minutos",
  wrongCodes: "Demasiados códigos incorrectos: el límite es de {{most}} en {{minutes}} minutos",
  wrongChecks:
    "Demasiados códigos incorrectos en este servidor: el límite es de {{most}} en {{minutes}} minutos",
  crashReports: "Demasiados reportes de fallas: el límite es de {{most}} en {{minutes}} minutos",
} as const;
