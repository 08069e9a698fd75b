import NetInfo from "@react-native-community/netinfo";
import { execFileSync } from "node:child_process";

import { httpClient } from "@/services/api/client";
import { configureNetwork } from "@/services/network";

const runExpoCommand = (apiUrl, ...commandArguments) =>
  execFileSync("npx", ["expo", ...commandArguments], {
    env: { ...process.env, NODE_ENV: "production", EXPO_PUBLIC_API_URL: apiUrl },
    stdio: "pipe",
  });

describe("the generated native projects", () => {
  let androidManifest;
  let infoPlist;

  beforeAll(() => {
    const output = runExpoCommand(
      "https://homerow.college.example",
      "config",
      "--type=introspect",
      "--json",
    );
    const { android, ios } = JSON.parse(output)._internal.modResults;
    androidManifest = android.manifest.manifest;
    infoPlist = ios.infoPlist;
  });

  it("ask iOS for the camera only", () => {
    // expo-dev-client removes its local network key from release builds.
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
    ).toEqual(["NSCameraUsageDescription", "NSLocalNetworkUsageDescription"]);
  });

  it("allow the iOS background task", () => {
    expect(infoPlist.UIBackgroundModes).toContain("processing");
  });

  it.each([
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
  ])("remove Android's %s permission", (name) => {
    expect(androidManifest["uses-permission"]).toContainEqual({
      $: { "android:name": `android.permission.${name}`, "tools:node": "remove" },
    });
  });

  it("keep the token out of Android backups", () => {
    expect(androidManifest.application[0].$["android:allowBackup"]).toBe("false");
  });
});

it("refuses a release build with an http API URL", () => {
  expect(() => runExpoCommand("http://homerow.college.example", "export")).toThrow(
    "requires an https EXPO_PUBLIC_API_URL",
  );
});

it("probes the department's server for reachability", () => {
  configureNetwork("https://homerow.college.example");

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://homerow.college.example/health" }),
  );
});

it("times a request out after 15 seconds", () => {
  expect(httpClient.defaults.timeout).toBe(15_000);
});
