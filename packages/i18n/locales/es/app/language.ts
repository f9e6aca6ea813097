export const language = {
  label: "Idioma",
  notLoaded: "No se pudo cargar ese idioma. Revisa la conexión e inténtalo de nuevo.",
} as const;
