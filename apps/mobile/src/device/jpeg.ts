export type Jpeg = Uint8Array<ArrayBuffer>;

export const fromBase64 = (jpegBase64: string): Jpeg =>
  Uint8Array.from(atob(jpegBase64), (letter) => letter.charCodeAt(0));

export const toBase64 = (jpeg: Jpeg): string =>
  btoa(Array.from(jpeg, (byte) => String.fromCharCode(byte)).join(""));

/** A photo is shown from a data address, since an image on the web cannot send the bearer token. */
export const dataAddress = (jpegBase64: string) => `data:image/jpeg;base64,${jpegBase64}`;
