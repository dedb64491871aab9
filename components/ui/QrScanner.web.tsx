import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useLatest } from '@/hooks/useLatest';

import { type QrScannerProps, SCANNER_LABEL, scannerStyles, useFirstReading } from './scanner';

const SCAN_EVERY_MS = 200;
const VIDEO_STYLE = { width: '100%', height: '100%', objectFit: 'cover' } as const;

/** Reads codes until `signal` aborts. expo-camera is no use here: it fetches its decoder from a CDN. */
async function scan(
  video: HTMLVideoElement,
  signal: AbortSignal,
  read: (text: string) => void,
): Promise<void> {
  const { default: decode } = await import('jsqr');
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
  try {
    video.srcObject = stream;
    while (!signal.aborted) {
      const { videoWidth: width, videoHeight: height } = video;
      const context =
        width > 0 && Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
      if (context) {
        context.drawImage(video, 0, 0);
        const code = decode(context.getImageData(0, 0, width, height).data, width, height);
        if (code?.data) read(code.data);
      }
      await new Promise((resolve) => setTimeout(resolve, SCAN_EVERY_MS));
    }
  } finally {
    stream.getTracks().forEach((track) => track.stop());
  }
}

export function QrScanner({ onScan, onProblem }: QrScannerProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const read = useLatest(useFirstReading(onScan));
  const report = useLatest(onProblem);

  useEffect(() => {
    if (!video.current) return undefined;
    const stop = new AbortController();
    scan(video.current, stop.signal, (text) => read.current(text)).catch((error: Error) => {
      if (!stop.signal.aborted) report.current(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
    });
    return () => stop.abort();
  }, [read, report]);

  return (
    <View role="img" aria-label={SCANNER_LABEL} style={scannerStyles.frame}>
      <video ref={video} autoPlay muted playsInline style={VIDEO_STYLE} />
    </View>
  );
}
