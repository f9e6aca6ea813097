export function onUncaughtError(keep: (error: unknown) => Promise<void>) {
  // An event without an error is the browser's own notice, and no fault of the app.
  window.addEventListener("error", ({ error }) => error && keep(error));
}
