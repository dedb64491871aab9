import type { View } from 'react-native';

import { copyText } from './clipboard';

const DOWNLOAD_LIFETIME_MS = 60_000;

/** False where the browser has no share sheet for this data, or refuses to open it. */
async function offer(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

async function offerOrDownload(file: File, text?: string): Promise<void> {
  if (await offer({ files: [file], text })) return;
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME_MS);
}

export async function sendText(text: string): Promise<void> {
  if (!(await offer({ text }))) await copyText(text, 'Copied. Paste it into a message.');
}

export async function sendFile(name: string, text: string, mimeType: string): Promise<void> {
  await offerOrDownload(new File([text], name, { type: mimeType }));
}

export async function sendPicture(view: View, name: string, text?: string): Promise<void> {
  const { default: html2canvas } = await import('html2canvas');
  // In a browser a View's ref is its element.
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, { backgroundColor: null, logging: false, scale: 2 });
  const picture = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!picture) throw new Error('The picture could not be drawn.');
  await offerOrDownload(new File([picture], name, { type: picture.type }), text);
}
