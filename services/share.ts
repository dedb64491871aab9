import type { View } from 'react-native';

import { sendFile, sendPicture, sendText } from './shareSheet';
import { showToast } from './toast';

// None of these rejects: a failure is shown in a toast.

const UNSAFE_IN_FILE_NAMES = /[\p{C}\s/\\:*?"<>|#%]+/gu;

function safeFileName(name: string): string {
  return name.replace(UNSAFE_IN_FILE_NAMES, '-').replace(/^[.-]+/, '');
}

function report(error: Error): void {
  showToast(`Couldn’t share: ${error.message}`);
}

/** Opens the share sheet with text or a link. A browser without one copies it. */
export function shareText(text: string): Promise<void> {
  return sendText(text).catch(report);
}

/** Shares text as a file, such as `history.csv`. A browser without a share sheet downloads it. */
export function shareFile(name: string, text: string, mimeType: string): Promise<void> {
  return sendFile(safeFileName(name), text, mimeType).catch(report);
}

/**
 * Shares a PNG of a view, which needs `collapsable={false}`. Only a browser's sheet takes `text` with it,
 * so offer `shareText` as well.
 */
export function shareImage(view: View, name: string, text?: string): Promise<void> {
  return sendPicture(view, safeFileName(name), text).catch(report);
}
