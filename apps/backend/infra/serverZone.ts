/** This machine's own zone. A company's dates never use it. */
export const serverZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
