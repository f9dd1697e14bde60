import { File } from "expo-file-system";

import { files } from "./files";

// Directory uris end with a slash, as in the library.
jest.mock("expo-file-system", () => {
  const uris = new Set();
  const log = [];
  class Path {
    get exists() {
      return uris.has(this.uri);
    }
    get parentDirectory() {
      return new Directory(this.uri.replace(/\/[^/]+\/?$/, ""));
    }
    create = (options) => log.push(["create", this.uri, options]);
    delete = () => log.push(["delete", this.uri]);
    write = () => log.push(["write", this.uri]);
    copy = async (target, options) => log.push(["copy", this.uri, target.uri, options]);
    move = async (target, options) => log.push(["move", this.uri, target.uri, options]);
  }
  class Directory extends Path {
    constructor(uri) {
      super();
      this.uri = `${uri}/`;
    }
  }
  class MockFile extends Path {
    static downloadFileAsync = jest.fn();
    constructor(uri) {
      super();
      this.uri = uri;
    }
  }
  return { Directory, File: MockFile, existingUris: uris, operations: log };
});

const { existingUris, operations } = jest.requireMock("expo-file-system");
const CREATE_PARENT = ["create", "file:///app/", { intermediates: true, idempotent: true }];
const VOICE_URL = "https://feed.example/voices/clara/file";

describe("files", () => {
  beforeEach(() => {
    existingUris.clear();
    operations.length = 0;
  });

  it("creates the parent directory before a write", async () => {
    await files.writeBytes("file:///app/a.jpg", new Uint8Array(1));
    expect(operations).toEqual([CREATE_PARENT, ["write", "file:///app/a.jpg"]]);
  });

  it.each(["copy", "move"])("overwrites the target of a file %s", async (method) => {
    await files[method]("file:///a.jpg", "file:///app/b.jpg");
    expect(operations).toEqual([
      CREATE_PARENT,
      [method, "file:///a.jpg", "file:///app/b.jpg", { overwrite: true }],
    ]);
  });

  it("replaces an existing directory instead of moving into it", async () => {
    existingUris.add("file:///staging/").add("file:///app/voice/");
    await files.move("file:///staging", "file:///app/voice");
    expect(operations).toEqual([
      ["delete", "file:///app/voice/"],
      CREATE_PARENT,
      ["move", "file:///staging/", "file:///app/voice/", { overwrite: true }],
    ]);
  });

  it("does not delete a missing path, for which the library throws", async () => {
    await files.remove("file:///missing");
    expect(operations).toEqual([]);
  });

  it("lists no names for a missing directory", async () => {
    expect(await files.listNames("file:///missing")).toEqual([]);
  });

  it("rejects the size of a missing file", async () => {
    await expect(files.getSize("file:///missing")).rejects.toThrow("does not exist");
  });

  it("reports download progress and passes the abort signal", async () => {
    const { signal } = new AbortController();
    const onProgress = jest.fn();

    await files.download(VOICE_URL, "file:///app/voice.zip", { onProgress, signal });
    const [url, , options] = File.downloadFileAsync.mock.lastCall;
    options.onProgress({ bytesWritten: 1, totalBytes: 4 });

    expect({ url, ...options }).toMatchObject({ url: VOICE_URL, signal, idempotent: true });
    expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 1, totalBytes: 4 });
  });

  it("deletes the partial file of a failed download", async () => {
    existingUris.add("file:///app/voice.zip");
    File.downloadFileAsync.mockRejectedValueOnce(new Error("Connection reset"));

    await expect(files.download(VOICE_URL, "file:///app/voice.zip")).rejects.toThrow("reset");
    expect(operations).toContainEqual(["delete", "file:///app/voice.zip"]);
  });
});
