import DateTimePicker, {
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker'
import dayjs from 'dayjs'
import { useCallback, useEffect, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import Pdf from 'react-native-pdf'
import { WebView as NativeWebView } from 'react-native-webview'

import type { DatePickerProps, PdfViewerProps, WebViewProps } from '..'

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
})

export function DatePicker({
  value,
  minimumDate,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { i18n } = useTranslation()

  // On Android, a new onChange resets the open dialog to `value`.
  const handlersRef = useRef({ onChange, onDismiss })
  useEffect(() => {
    handlersRef.current = { onChange, onDismiss }
  })
  const handleChange = useCallback(
    (event: DateTimePickerEvent, date?: Date) => {
      const handlers = handlersRef.current
      if (event.type === 'set')
        handlers.onChange(dayjs(date).format('YYYY-MM-DD'))
      else handlers.onDismiss()
    },
    [],
  )

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={i18n.language}
      value={dayjs(value).toDate()}
      minimumDate={minimumDate ? dayjs(minimumDate).toDate() : undefined}
      onChange={handleChange}
    />
  )
}

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      style={styles.fill}
      onError={onError}
    />
  )
}

/** A preview has no back button, so its links must not leave it. */
function canLoadUrl({ source }: WebViewProps, url: string): boolean {
  if ('uri' in source) return true
  return ['about:blank', source.baseUrl, `${source.baseUrl}/`].includes(url)
}

export function WebView(props: WebViewProps): ReactElement {
  return (
    <NativeWebView
      {...props}
      nestedScrollEnabled
      style={styles.fill}
      onShouldStartLoadWithRequest={({ url }) => canLoadUrl(props, url)}
      onHttpError={props.onError}
    />
  )
}
