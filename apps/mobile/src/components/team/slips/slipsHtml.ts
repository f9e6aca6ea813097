import type { Language } from "@shiftpoints/i18n";
import { escape as escapeHtml } from "es-toolkit/string";

import { qrDrawing } from "../qrDrawing";

/** One person's sign-in code, with the words for it in her own language. */
export type Slip = {
  name: string;
  company: string;
  language: Language;
  link: string;
  howTo: string;
  terms: string;
  /** What Share sends. It holds the link. */
  message: string;
};

// Inline blocks, because no printer splits one over two pages.
const STYLE = `<style>
  .slip { display: inline-block; box-sizing: border-box; width: 50%; min-height: 78mm; padding: 4mm;
    border: 1px dashed #888; vertical-align: top; text-align: center; overflow-wrap: anywhere;
    font: 10pt sans-serif; }
  .slip h2 { margin: 0; font-size: 14pt; font-weight: bold; }
  .slip p { margin: 1mm 0 0; }
  .slip svg { display: block; width: 38mm; height: 38mm; margin: auto; }
</style>`;

function slipHtml({ name, company, language, link, howTo, terms }: Slip) {
  const { size, path } = qrDrawing(link);
  return `<section class="slip" lang="${language}">
    <h2 dir="auto">${escapeHtml(name)}</h2>
    <p dir="auto">${escapeHtml(company)}</p>
    <svg viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>
    <p>${escapeHtml(howTo)}</p>
    <p>${escapeHtml(terms)}</p>
  </section>`;
}

/** A sheet to cut up, six slips to a page. */
export const slipsHtml = (slips: Slip[]) => STYLE + slips.map(slipHtml).join("");
