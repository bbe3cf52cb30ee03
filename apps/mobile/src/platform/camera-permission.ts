import { Camera } from 'expo-camera';

export const isCameraAllowed = async (mayAsk: boolean) =>
  (await (mayAsk ? Camera.requestCameraPermissionsAsync() : Camera.getCameraPermissionsAsync())).granted;
