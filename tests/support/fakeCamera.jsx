import { createPermissionHook } from "expo-modules-core";
import { View } from "react-native";

export const GRANTED_PERMISSION = { status: "granted", granted: true, canAskAgain: true };
export const BLOCKED_PERMISSION = { status: "denied", granted: false, canAskAgain: false };

const getCameraPermission = jest.fn();
const requestCameraPermission = jest.fn();

export const setCameraPermission = (permission) => {
  getCameraPermission.mockResolvedValue(permission);
  requestCameraPermission.mockResolvedValue(permission);
};

export const useCameraPermissions = createPermissionHook({
  getMethod: getCameraPermission,
  requestMethod: requestCameraPermission,
});

export const CameraView = (cameraProps) => <View testID="camera" {...cameraProps} />;
