/** Empty means the page's own origin. Only the development server names another. */
export const backendAddress: string = process.env.EXPO_PUBLIC_API_URL ?? "";
