import { act, fireEvent, screen } from '@testing-library/react-native';

/** Types each value into the field that has its key as the label. */
export async function fillFields(valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), value));
  }
}

/** Presses the button named `name`. Of several, it presses the last, which is in the open sheet. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const [lastButton] = screen.getAllByRole('button', { name }).reverse();
  await act(async () => lastButton && fireEvent.press(lastButton));
}
