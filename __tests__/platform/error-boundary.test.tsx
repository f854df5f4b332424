import { screen, userEvent } from '@testing-library/react-native'

import * as editList from '@/components/sync/edit-list'

import { createSeller, renderApp, setUpApp } from '../support'

const server = setUpApp()
const renderError = new Error('Render failed')

async function renderFailingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
  const editListSpy = jest
    .spyOn(editList, 'EditList')
    .mockImplementation(() => {
      throw renderError
    })
  const app = await renderApp('/pending-edits', {
    seller: await createSeller(server),
  })
  await screen.findByText('Something went wrong')
  editListSpy.mockRestore()
  return app
}

it('reports a render error', async () => {
  const { device } = await renderFailingScreen()
  expect(device.crashReporter.reportError).toHaveBeenCalledWith(renderError)
})

it('renders the app again after Try again', async () => {
  await renderFailingScreen()
  await userEvent.press(screen.getByText('Try again'))
  expect(
    await screen.findByText(/Everything is synced|Amani Styles/),
  ).toBeOnTheScreen()
})
