export const departed = {
  name: "Exintegrante",
  excuse: "Ya no está en la empresa",
} as const;
