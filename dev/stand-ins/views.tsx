import type { CSSProperties, ReactElement } from 'react'

import type {
  DatePickerProps,
  PdfViewerProps,
  WebViewProps,
} from '@/lib/device-services'

const FRAME_STYLE: CSSProperties = {
  flex: 1,
  width: '100%',
  minHeight: 0,
  border: 0,
}

export function DatePicker({
  value,
  minimumDate,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={value}
      min={minimumDate}
      style={{ margin: 8, padding: 12, borderRadius: 12, fontSize: 16 }}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  )
}

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  return (
    <embed
      title="PDF"
      type="application/pdf"
      src={`${uri}#toolbar=0&view=FitH`}
      style={FRAME_STYLE}
      // eslint-disable-next-line react/no-unknown-property -- React listens for error on embed.
      onError={onError}
    />
  )
}

export function WebView({
  source,
  accessibilityLabel,
  onLoad,
}: WebViewProps): ReactElement {
  const content =
    'uri' in source
      ? { src: source.uri }
      : {
          srcDoc: source.html.replace(
            '<head>',
            `<head><base href="${source.baseUrl ?? ''}">`,
          ),
        }
  return (
    <iframe
      {...content}
      title={accessibilityLabel}
      style={FRAME_STYLE}
      onLoad={onLoad}
    />
  )
}
