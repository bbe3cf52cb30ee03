import BarcodeScanning from '@react-native-ml-kit/barcode-scanning';
import { requireOptionalNativeModule } from 'expo';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import type { CameraProps, Scanner } from '../account.ts';
import { isCameraAllowed } from '../camera-permission.ts';

const PAUSE_MS = 250;
const MAX_FAILURES_IN_A_ROW = 8;

/** Only Android has it: there, prebuild keeps ML Kit from starting by itself, as it would before consent. */
const mlKitStarter = requireOptionalNativeModule<{ start: () => Promise<void> }>('MlKitStarter');

/** This ML Kit library reads only still pictures. */
async function readPicture(camera: CameraView) {
  await mlKitStarter?.start();
  const { uri } = await camera.takePictureAsync({ quality: 0.4, shutterSound: false });
  try {
    return await BarcodeScanning.scan(uri);
  } finally {
    new File(uri).delete();
  }
}

async function keepReading(camera: CameraView, { onScan, onFail }: CameraProps, signal: AbortSignal) {
  for (let failures = 0; failures < MAX_FAILURES_IN_A_ROW;) {
    const codes = await readPicture(camera).catch(() => undefined);
    if (signal.aborted) return;
    for (const { value } of codes ?? []) onScan(value);
    // An app that is not in front has no camera, which is no fault.
    failures = codes || AppState.currentState !== 'active' ? 0 : failures + 1;
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  onFail();
}

function Camera(props: CameraProps) {
  const camera = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);
  const onScan = useEffectEvent(props.onScan);
  const onFail = useEffectEvent(props.onFail);

  useEffect(() => {
    if (!isReady || !camera.current) return;
    const reading = new AbortController();
    void keepReading(camera.current, { onScan: (text) => onScan(text), onFail: () => onFail() }, reading.signal);
    return () => reading.abort();
  }, [isReady]);

  return (
    <CameraView
      ref={camera}
      facing="back"
      animateShutter={false}
      onCameraReady={() => setReady(true)}
      onMountError={props.onFail}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const scanner: Scanner = { isAllowed: isCameraAllowed, openSettings: () => Linking.openSettings(), Camera };
