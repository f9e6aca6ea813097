export type Option = {
  value: string;
  label: string;
  detail?: string;
  /** More words that find it, which are not shown. */
  keywords?: string;
};

const plain = (text: string) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[_,]/g, " ")
    .toLowerCase();

/** A search for options that hold every typed word, whatever the case and accents. */
export function searchIn(options: readonly Option[]) {
  const entries = options.map((option) => ({
    option,
    label: plain(option.label),
    text: plain([option.label, option.detail, option.keywords].join(" ")),
  }));
  return (typed: string): Option[] => {
    const words = plain(typed).split(/\s+/);
    const holdsAll = (text: string) => words.every((word) => text.includes(word));
    return entries
      .filter(({ text }) => holdsAll(text))
      .sort((a, b) => Number(holdsAll(b.label)) - Number(holdsAll(a.label)))
      .map(({ option }) => option);
  };
}
