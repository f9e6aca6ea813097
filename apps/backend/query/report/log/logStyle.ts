/** Black on white, for A4 or Letter. Nothing is told by a colour or a background, which printers drop. */
export const LOG_STYLE = `
@page {
  margin: 12mm 12mm 15mm;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; }
}
html { color: #000; background: #fff; font: 9pt/1.3 Helvetica, Arial, sans-serif; }
body { margin: 0; overflow-wrap: anywhere; }
@media screen { body { min-width: 170mm; max-width: 210mm; margin: auto; padding: 8mm; } }
h1 { margin: 0 0 1mm; font-size: 16pt; }
p { margin: 0 0 0.8mm; break-inside: avoid; }
table { width: 100%; margin: 4mm 0; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 1.4mm 2.5mm 0.8mm 0; text-align: left; vertical-align: top; }
thead td { padding-top: 0; font-size: 8pt; }
th { border-bottom: 1.2pt solid; }
tbody td { border-bottom: 0.4pt solid; }
tr, footer { break-inside: avoid; }
.out { padding-left: 1.5mm; border-left: 2.5pt solid; font-weight: bold; }
figure { display: inline-block; width: 37mm; margin: 0.5mm 1.5mm 0.8mm 0; vertical-align: top; }
figcaption, small { font-size: 8pt; }
img { display: block; max-width: 37mm; max-height: 37mm; }
`;
