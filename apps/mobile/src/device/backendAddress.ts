/** Set when the app is built. On the web an empty address means the page's own origin. */
export const backendAddress: string = process.env.EXPO_PUBLIC_API_URL ?? "";
