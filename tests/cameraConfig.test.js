import appConfig from "@/app.json";

it("configures the camera without the microphone", () => {
  expect(appConfig.expo.plugins).toContainEqual([
    "expo-camera",
    expect.objectContaining({ microphonePermission: false, recordAudioAndroid: false }),
  ]);
});

it.each(["RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"])(
  "blocks Android's %s permission",
  (name) => {
    expect(appConfig.expo.android.blockedPermissions).toContain(`android.permission.${name}`);
  },
);
