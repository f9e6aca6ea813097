/**
 * The service worker answers every address under /app/ by itself, so a reload never meets the
 * proxy. The root does, and after the proxy's sign-in it leads back to the app.
 */
export const openLoginPage = async (serverAddress: string) => location.assign(`${serverAddress}/`);
