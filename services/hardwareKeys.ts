/** React Native reports key presses only inside text fields, so on phones there is nothing to hear. */
export function listenForKeys(_onKey: (key: string) => boolean): () => void {
  return () => undefined;
}
