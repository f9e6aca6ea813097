/** Names that differ only in case, spacing, invisible marks or an accent's encoding read as one. */
export const nameKey = (name: string): string =>
  name
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
