import { screen, userEvent } from '@testing-library/react-native'

/** Presses the last match, since a sheet renders after its screen. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(
    (await screen.findAllByRole('button', { name })).at(-1)!,
  )
}

export async function fillField(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label)
  await userEvent.clear(input)
  await userEvent.paste(input, text)
}

export async function pressTab(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('tab', { name }))
}
