/** Opens one of the server's `PAGES` in the installed app. Only a phone's browser has it. */
export const openInInstalledApp: ((page: string) => void) | undefined = undefined;
