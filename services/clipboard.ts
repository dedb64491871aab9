import * as Clipboard from 'expo-clipboard';

import { showToast } from './toast';

/** Copies, and says in a toast whether that worked. Never rejects. */
export async function copyText(text: string, confirmation: string = 'Copied'): Promise<void> {
  const copied = await Clipboard.setStringAsync(text).catch(() => false);
  showToast(copied ? confirmation : 'Couldn’t copy. Select the text and copy it by hand.');
}
