function open(page: string) {
  const link = new URL(page, location.origin);
  link.searchParams.set("server", location.origin);
  location.assign(link.pathname.replace("/app/", "shiftpoints://") + link.search);
}

// No page can tell whether the app is installed, only whether this may be a phone or a tablet.
export const openInInstalledApp = matchMedia("(pointer: coarse)").matches ? open : undefined;
