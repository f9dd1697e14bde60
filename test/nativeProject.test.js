/** @jest-environment node */
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "../scripts/lib/expo";
import { ROOT_DIRECTORY } from "../scripts/lib/paths";

const PROJECT_PATHS = ["app.config.js", "package.json", "plugins", "assets/images"];
const AUTOLINKING_CLI_PATH = path.join(ROOT_DIRECTORY, "node_modules/expo/bin/autolinking");
const ML_KIT_PACKAGE = "@react-native-ml-kit/text-recognition";

function runNode(args, { cwd = ROOT_DIRECTORY, env } = {}) {
  return execFileSync(process.execPath, args, {
    cwd,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: "1", ...env },
    encoding: "utf8",
    stdio: "pipe",
  });
}

const runAutolinking = (command, platformName) =>
  JSON.parse(runNode([AUTOLINKING_CLI_PATH, command, "--platform", platformName, "--json"]));

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

describe("prebuilt native projects", () => {
  let projectDirectory;
  let manifest;
  let infoPlist;

  const readFile = (filePath) => fs.readFileSync(path.join(projectDirectory, filePath), "utf8");

  /** Lists the `android:name` of the elements that the manifest merger keeps, and that it removes. */
  function listManifestNames(xml, tagPattern) {
    const tags = listMatches(xml, new RegExp(`(<(?:${tagPattern})\\s[^>]*>)`, "g"));
    const isRemoved = (tag) => tag.includes('tools:node="remove"');
    const getName = (tag) => /android:name="(?:[^"]*\.)?([^".]+)"/.exec(tag)[1];
    return {
      kept: tags.filter((tag) => !isRemoved(tag)).map(getName),
      removed: tags.filter(isRemoved).map(getName),
    };
  }

  function listLibraryPermissions() {
    const { modules } = runAutolinking("resolve", "android");
    const { dependencies } = runAutolinking("react-native-config", "android");
    const sourceDirectories = [
      ...modules.flatMap((module) => module.projects ?? []).map((project) => project.sourceDir),
      ...Object.values(dependencies).map((dependency) => dependency.platforms.android.sourceDir),
    ];
    return sourceDirectories
      .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
      .filter((filePath) => fs.existsSync(filePath))
      .flatMap(
        (filePath) => listManifestNames(fs.readFileSync(filePath, "utf8"), "uses-permission").kept,
      );
  }

  beforeAll(() => {
    projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "letterlark-prebuild-"));
    for (const relativePath of PROJECT_PATHS) {
      const targetPath = path.join(projectDirectory, relativePath);
      fs.cpSync(path.join(ROOT_DIRECTORY, relativePath), targetPath, { recursive: true });
    }
    const modulesPath = path.join(projectDirectory, "node_modules");
    fs.symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), modulesPath, "junction");
    runNode([EXPO_CLI_PATH, "prebuild", "--no-install"], { cwd: projectDirectory });

    manifest = readFile("android/app/src/main/AndroidManifest.xml");
    infoPlist = readFile("ios/Letterlark/Info.plist");
  });

  afterAll(() => fs.rmSync(projectDirectory, { recursive: true, force: true }));

  it("requests only the camera, network, vibration and audio permissions on Android", () => {
    const { kept, removed } = listManifestNames(manifest, "uses-permission");
    const declared = new Set([...kept, ...listLibraryPermissions()]);

    expect([...declared].filter((name) => !removed.includes(name)).sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "VIBRATE",
    ]);
  });

  it("keeps the Android activity when a keyboard or switch connects", () => {
    const [changes] = listMatches(manifest, /android:configChanges="([^"]+)"/g);

    expect(changes.split("|")).toEqual(
      expect.arrayContaining(["keyboard", "keyboardHidden", "navigation"]),
    );
  });

  it("turns off Android backup", () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  it.each(["cloud-backup", "device-transfer"])("excludes app data from Android %s", (tagName) => {
    const rules = readFile("android/app/src/main/res/xml/data_extraction_rules.xml");
    const [section] = listMatches(rules, new RegExp(`<${tagName}>(.*)</${tagName}>`, "gs"));

    expect(listMatches(section, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining(["root", "file", "database", "sharedpref", "external"]),
    );
  });

  it("declares no Android service, and removes ML Kit's upload components", () => {
    expect(listManifestNames(manifest, "service|receiver")).toEqual({
      kept: [],
      removed: [
        "TransportBackendDiscovery",
        "JobInfoSchedulerService",
        "AlarmManagerSchedulerBroadcastReceiver",
      ],
    });
  });

  it("explains only camera, photo and development server access on iOS", () => {
    // expo-dev-launcher's build phase strips the local network entry from a release.
    expect(listMatches(infoPlist, /<key>NS(\w+)UsageDescription<\/key>/g).sort()).toEqual([
      "Camera",
      "LocalNetwork",
      "PhotoLibrary",
    ]);
  });

  it("has no background mode or file sharing on iOS", () => {
    expect(infoPlist).not.toMatch(/UIBackgroundModes|UIFileSharingEnabled/);
  });

  it("has no iCloud or other iOS entitlement", () => {
    expect(readFile("ios/Letterlark/Letterlark.entitlements")).not.toContain("<key>");
  });

  it("runs full screen on an iPad", () => {
    const xcodeProject = readFile("ios/Letterlark.xcodeproj/project.pbxproj");

    expect(xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(infoPlist).toMatch(/<key>UIRequiresFullScreen<\/key>\s*<true\/>/);
  });

  it("allows both orientations", () => {
    const [orientations] = listMatches(infoPlist, /InterfaceOrientations<\/key>(.*?)<\/array>/gs);

    expect(orientations).toMatch(/Portrait.*Landscape/s);
    expect(manifest).toContain('android:screenOrientation="unspecified"');
  });
});

describe("autolinking", () => {
  it("links ML Kit on Android only", () => {
    const listPackages = (platformName) =>
      Object.keys(runAutolinking("react-native-config", platformName).dependencies);

    expect(listPackages("android")).toContain(ML_KIT_PACKAGE);
    expect(listPackages("ios")).not.toContain(ML_KIT_PACKAGE);
  });

  it.each(["apple", "android"])("links the local module on %s", (platformName) => {
    const { modules } = runAutolinking("resolve", platformName);
    expect(modules.map((module) => module.packageName)).toContain("letterlark-device");
  });
});

describe("app config", () => {
  it("refuses a release with a feed address that is not HTTPS", () => {
    const env = { NODE_ENV: "production", EXPO_PUBLIC_FEED_URL: "http://feed.example" };
    expect(() => runNode(["app.config.js"], { env })).toThrow("must start with https://");
  });
});
