import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius } from '@/constants/theme';

export type ScannerProblem = 'denied' | 'unavailable';

export interface QrScannerProps {
  /** Called once for each different code that comes into view. */
  onScan: (text: string) => void;
  /** The camera can't be used: offer typing in its place. */
  onProblem: (problem: ScannerProblem) => void;
}

export const SCANNER_LABEL = 'Camera view. Point it at a QR code.';

/** A camera reads the same code many times a second; this passes on only the first reading. */
export function useFirstReading(onScan: (text: string) => void): (text: string) => void {
  const last = useRef<string | null>(null);
  return (text) => {
    if (text === last.current) return;
    last.current = text;
    onScan(text);
  };
}

export const scannerStyles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 300,
    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.dialog,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.night,
  },
});
