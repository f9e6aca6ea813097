// Stands in for expo-file-system, as its source shows it.
import { network } from "./network";

const disk = new Map();

const folders = new Set(["cache", "documents"]);

class Directory {
  constructor(...parts) {
    this.uri = parts.join("/");
  }
  create = () => folders.add(this.uri);
}

class File {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  get exists() {
    return disk.has(this.uri);
  }
  delete = () => disk.delete(this.uri);
  async write(content) {
    if (!folders.has(this.uri.replace(/\/[^/]*$/, ""))) throw new Error("No such folder");
    disk.set(this.uri, Buffer.from(content));
  }
  text = async () => String(disk.get(this.uri));
  bytes = async () => Uint8Array.from(disk.get(this.uri));
  arrayBuffer = async () => Uint8Array.from(disk.get(this.uri)).buffer;
}

export const expoFileSystem = {
  disk,
  Directory,
  File,
  Paths: { cache: "cache", document: "documents" },
};

/** Saves the body whatever the status, and does not put the headers' names in lower case. */
async function download(address, uri, headers) {
  const [, baseURL, url] = address.match(/^(\w+:\/\/[^/]+)(.*)$/);
  const request = { baseURL, url, method: "get", responseType: "arraybuffer" };
  const answer = await network.adapter({ ...request, headers: { toJSON: () => headers } });
  disk.set(uri, Buffer.from(answer.data));
  const named = Object.entries(answer.headers).map(([name, value]) => [name.toUpperCase(), value]);
  return { uri, status: answer.status, headers: Object.fromEntries(named) };
}

export const downloads = {
  FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
  createDownloadResumable: jest.fn((address, uri, { headers }) => ({
    downloadAsync: () => download(address, uri, headers),
  })),
};
