/** Has the browser ask before the page is closed or reloaded, until the result is called. */
export function holdPage() {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
}
