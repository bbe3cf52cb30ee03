import { CameraView } from 'expo-camera';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProps, Scanner } from '../account.ts';
import { isCameraAllowed } from '../camera-permission.ts';

function Camera({ onScan, onFail }: CameraProps) {
  // The library's scanning loop keeps the handler that it started with.
  const latest = useRef(onScan);
  useLayoutEffect(() => {
    latest.current = onScan;
  });
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => latest.current(data)}
      onMountError={onFail}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function isAllowed(mayAsk: boolean) {
  // The library reports a missing camera as a refusal. Over plain HTTP there are no media devices at all.
  const devices = await navigator.mediaDevices?.enumerateDevices();
  if (!devices?.some(({ kind }) => kind === 'videoinput')) throw new Error('There is no camera');
  return isCameraAllowed(mayAsk);
}

export async function prepareScanner(): Promise<Scanner> {
  // Left to itself, the library fetches its decoder from a public CDN.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: OWN_DECODER });
  return { isAllowed, Camera };
}

const OWN_DECODER = { locateFile: (): string => require('zxing-wasm/reader/zxing_reader.wasm') };
