/** On a phone a screen is left only through the navigator, which asks by itself. */
export const holdPage = () => () => undefined;
