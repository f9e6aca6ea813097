export const starterType = {
  general: "General",
  cleaning: "Limpieza",
  maintenance: "Mantenimiento",
  service: "Servicio",
} as const;
