import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for a control, presses it, and waits for what the press set off. */
export async function press(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function type(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
