// On the web an aria-label must repeat the visible text, so the sentence becomes unseen content
// instead, through a rule in public/index.html.
export const spokenAs = (sentence: string) => ({ dataSet: { spoken: sentence } });
