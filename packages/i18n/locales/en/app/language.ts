export const language = {
  label: "Language",
  notLoaded: "That language couldn't be loaded. Check the connection and try again.",
} as const;
