import type { FetchFile } from "./files";

// index.html has the printer take this in place of the screen.
const page = Object.assign(document.createElement("article"), { id: "printed" });

/** The page stays until `forgetPrinted`, since a phone's browser reads it after `print` returns. */
export async function printHtml(html: string) {
  page.innerHTML = html;
  document.body.append(page);
  print();
}

/** Holds a whole page, which has styles of its own. */
let frame: HTMLIFrameElement | undefined;

export async function printFetchedPage(name: string, fetchFile: FetchFile) {
  const srcdoc = new TextDecoder().decode(await fetchFile());
  const next = Object.assign(document.createElement("iframe"), { title: name, srcdoc });
  next.sandbox.add("allow-same-origin", "allow-modals");
  next.style.cssText = "position: fixed; width: 0; height: 0; visibility: hidden";
  next.addEventListener("load", () => next.contentWindow?.print());
  frame?.remove();
  frame = document.body.appendChild(next);
}

export function forgetPrinted() {
  page.remove();
  frame?.remove();
  frame = undefined;
}
