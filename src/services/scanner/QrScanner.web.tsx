// The web fetches the camera and its decoder only when staff scan, and from the app's own host.
import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { QrCameraProps } from './QrCamera';

async function loadCamera() {
  const [camera, { prepareZXingModule }] = await Promise.all([
    import('./QrCamera'),
    import('barcode-detector'),
  ]);
  await prepareZXingModule({ overrides, fireImmediately: true });
  return camera;
}

const overrides = { locateFile: () => decoderUrl };

export function QrScanner(props: QrCameraProps) {
  const [loaded, setLoaded] = useState<{ QrCamera: ComponentType<QrCameraProps> } | null>(null);
  const giveUp = useEffectEvent(props.onUnavailable);
  useEffect(() => void loadCamera().then(setLoaded, () => giveUp()), []);
  return loaded && <loaded.QrCamera {...props} />;
}
