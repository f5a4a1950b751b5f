import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the control to appear, then presses it. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Waits for the input to appear, then replaces its text. */
export async function fillInput(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
