/** Only fetch can see a redirect without following it. */
export const httpAdapter = "fetch";
