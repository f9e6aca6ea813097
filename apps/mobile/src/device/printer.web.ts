// index.html has the printer take this in place of the screen.
const page = Object.assign(document.createElement("article"), { id: "printed" });

/** The page stays until `forgetPrinted`, since a phone's browser reads it after `print` returns. */
export async function printHtml(html: string) {
  page.innerHTML = html;
  document.body.append(page);
  print();
}

export const forgetPrinted = () => page.remove();
