/** Props that give a control a sentence as its name, in place of the figures that it shows. */
export const spokenAs = (sentence: string) => ({ "aria-label": sentence });
