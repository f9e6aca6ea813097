import { HOUR_MS } from "@shiftpoints/rules";

const RELOAD_RETRY_MS = 5000;

const holdsTypedText = () =>
  [
    ...document.querySelectorAll<HTMLInputElement>(
      "input:not([type=checkbox], [data-holds=time]), textarea",
    ),
  ].some((field) => field.value !== "");

function reloadWhenNothingIsLost() {
  if (holdsTypedText()) setTimeout(reloadWhenNothingIsLost, RELOAD_RETRY_MS);
  else location.reload();
}

/** Keeps the web build's files for offline starts, and moves to a new release by itself. */
export async function keepAppCurrent() {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!window.isSecureContext) return;
  const { serviceWorker } = navigator;

  let runningRelease = serviceWorker.controller;
  serviceWorker.addEventListener("controllerchange", () => {
    if (runningRelease) reloadWhenNothingIsLost();
    runningRelease = serviceWorker.controller;
  });

  // Offline this fails, and the next look tries again.
  const lookForRelease = () =>
    serviceWorker
      .register("/app/sw.js")
      .then((registration) => registration.update())
      .catch(() => undefined);
  document.addEventListener("visibilitychange", lookForRelease);
  setInterval(lookForRelease, HOUR_MS);
  await lookForRelease();
}
