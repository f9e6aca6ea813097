/** A new company's task types. Once stored, they are the company's own text. */
export const starterType = {
  general: "General",
  cleaning: "Cleaning",
  maintenance: "Maintenance",
  service: "Service",
} as const;
