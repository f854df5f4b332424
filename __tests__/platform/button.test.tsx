import { NavigationContext } from '@react-navigation/native'
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native'

import { Button } from '@/components/ui'

it('ignores a second tap in the same frame while onPress is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined))
  render(<Button label="Pay out" onPress={onPress} />)
  const button = screen.getByRole('button')
  act(() => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
  expect(onPress).toHaveBeenCalledTimes(1)
})

it('ignores a second tap that arrives before isLoading is set', () => {
  const onPress = jest.fn()
  render(<Button label="Copy" onPress={onPress} />)
  fireEvent.press(screen.getByRole('button'))
  fireEvent.press(screen.getByRole('button'))
  expect(onPress).toHaveBeenCalledTimes(1)
})

it('accepts a later tap', async () => {
  const onPress = jest.fn()
  render(<Button label="Copy" onPress={onPress} />)
  await userEvent.press(screen.getByRole('button'))
  await userEvent.press(screen.getByRole('button'))
  expect(onPress).toHaveBeenCalledTimes(2)
})

it('ignores a tap on a screen that has lost focus', () => {
  const onPress = jest.fn()
  render(
    <NavigationContext value={{ isFocused: () => false } as never}>
      <Button label="Open" onPress={onPress} />
    </NavigationContext>,
  )
  fireEvent.press(screen.getByRole('button'))
  expect(onPress).not.toHaveBeenCalled()
})
