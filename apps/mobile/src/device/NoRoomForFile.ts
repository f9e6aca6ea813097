/** The server answered, but the phone's storage was too full for the download. */
export class NoRoomForFile extends Error {}
