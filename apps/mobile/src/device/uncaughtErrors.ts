/** Lets `keep` finish before the system's own handler, which ends the app on a fatal error. */
export function onUncaughtError(keep: (error: unknown) => Promise<void>) {
  const handleAsUsual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    keep(error).finally(() => handleAsUsual(error, isFatal));
  });
}
