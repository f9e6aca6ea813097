const BRITISH = {
  languageTag: "en-GB",
  regionCode: "GB",
  uses24hourClock: true,
  timeZone: "America/New_York",
};

/** What the phone is set to. A test may change it. */
export const phoneSettings = { ...BRITISH };
export const resetPhoneSettings = () => Object.assign(phoneSettings, BRITISH);

export const expoLocalization = {
  getLocales: () => [phoneSettings],
  getCalendars: () => [phoneSettings],
};
