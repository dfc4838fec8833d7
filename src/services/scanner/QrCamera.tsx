import { Camera, CameraView } from 'expo-camera';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

export interface QrCameraProps {
  /** Called again and again while a code is in view. */
  onScan(text: string): void;
  /** The camera was refused, is missing, or would not start. */
  onUnavailable(): void;
}

/** Asks for the camera, then fills its parent with the picture. */
export function QrCamera(props: QrCameraProps) {
  const [allowed, setAllowed] = useState(false);
  // On the web, expo-camera keeps calling the first handlers that it was given.
  const latest = useRef(props);
  useLayoutEffect(() => void (latest.current = props));
  useEffect(() => {
    let mounted = true;
    const giveUp = () => mounted && latest.current.onUnavailable();
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : giveUp()),
      giveUp,
    );
    return () => void (mounted = false);
  }, []);
  return (
    allowed && (
      <CameraView
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => latest.current.onScan(data)}
        onMountError={() => latest.current.onUnavailable()}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
