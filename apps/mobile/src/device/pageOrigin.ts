/** Where the web build was loaded from. A phone has no page. */
export const pageOrigin: string = "";
