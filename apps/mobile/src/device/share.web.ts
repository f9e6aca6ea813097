function unlessCancelled(error: unknown) {
  if (!(error instanceof DOMException && error.name === "AbortError")) throw error;
}

export const shareText =
  "share" in navigator
    ? (text: string) => navigator.share({ text }).catch(unlessCancelled)
    : undefined;
