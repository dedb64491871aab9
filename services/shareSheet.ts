import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function sendText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export async function sendFile(name: string, text: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function sendPicture(view: View, name: string, _text?: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // view-shot answers with a bare path on iOS and with a file URL on Android.
  const uri = path.startsWith('file://') ? path : `file://${path}`;
  await Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: name });
}
