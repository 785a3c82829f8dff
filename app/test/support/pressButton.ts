import { fireEvent, screen } from 'expo-router/testing-library'

/** Waits until the button is enabled, and presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
}
