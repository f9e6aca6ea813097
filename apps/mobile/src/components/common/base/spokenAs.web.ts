// On the web an aria-label must repeat the visible text. A control whose content is aria-hidden
// is named by its title, which a mouse also sees; react-native-web has no prop for it.
export const spokenAs = (sentence: string) => ({
  ref: (element: HTMLElement | null) => element?.setAttribute("title", sentence),
});
