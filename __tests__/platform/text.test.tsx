import { render, screen } from '@testing-library/react-native'

import { Text } from '@/components/ui'

describe('Text', () => {
  it('keeps a currency on the line of its amount in a sentence', () => {
    render(<Text>Cash is limited to KES 5,000.</Text>)
    expect(screen.root.props.children).toBe(
      'Cash is limited to KES\u00A05,000.',
    )
  })

  it('lets an amount that stands alone wrap', () => {
    render(<Text>KES 1,250,000</Text>)
    expect(screen.root.props.children).toBe('KES 1,250,000')
  })
})
