// What a phone has, and the bare VM on Linux lacks.

globalThis.console = { log: print, warn: print, error: print };

// Expo brings one. The tests clone only plain data.
globalThis.structuredClone = (value) => JSON.parse(JSON.stringify(value));

// Chai announces its plugins through these.
globalThis.Event = class {};
globalThis.EventTarget = class {
  addEventListener() {}
  dispatchEvent() {}
};

// A test draws its zones from this list, which run.mjs takes from Node.
// Those that are newer than the VM's own data are left out.
Intl.supportedValuesOf = () =>
  TIME_ZONES.filter((timeZone) => {
    try {
      return new Intl.DateTimeFormat("en-US", { timeZone });
    } catch {
      return false;
    }
  });

// On Linux this is a stub. The rules ask it only for en-US numbers: "01/06/2027, 09:30:00".
Intl.DateTimeFormat.prototype.formatToParts = function (date) {
  const values = this.format(date).match(/\d+/g);
  const types = ["month", "day", "year", "hour", "minute", "second"];
  return types.map((type, index) => ({ type, value: values[index] }));
};

// This too is a stub on Linux, where 9105 comes out as "9105.000000". Phones use the system's.
Intl.NumberFormat = class {
  constructor(locale) {
    this.format = (whole) => String(whole).replace(/\B(?=(\d{3})+$)/g, GROUP_MARKS[locale]);
  }
};
