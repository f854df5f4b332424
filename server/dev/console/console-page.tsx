import type { ComponentChildren, JSX } from 'preact'
import { formatPhone } from '../../src/lib/phone.js'
import { renderDevPage } from '../dev-page.js'
import { listTestLogins } from '../test-logins.js'
import type { ConsoleContext } from './console-context.js'
import { formatNairobiTime, RecentList, Section } from './console-parts.js'
import { ControlSections } from './control-sections.js'
import { listMessages, type DevMessage } from './messages.js'
import { PaymentSections } from './payment-sections.js'

const MAX_MESSAGE_COUNT = 30
const CHANNEL_LABELS = { sms: 'SMS', email: 'Email', push: 'Push' }
/** Captures a link without its trailing punctuation, or a one-time code. */
const HIGHLIGHT_PATTERN = /(https?:\/\/\S*[\w/]|\b\d{6}\b)/

export function renderConsolePage(consoleContext: ConsoleContext): string {
  return renderDevPage(
    'Rafu dev console',
    <main>
      <header class="row spread">
        <div>
          <h1>Rafu dev console</h1>
          <p class="muted">
            Nothing here reaches a real phone, mailbox or account.
          </p>
        </div>
        <nav class="row links">
          <a href="/account">Owner account</a>
          <a href="/operator">Operator console</a>
        </nav>
      </header>
      <p id="error" class="error" role="alert" hidden />
      <section class="card row spread" aria-label="Test logins">
        {listTestLogins().map(({ label, identifier }) => (
          <p>
            <span class="muted">{label}</span> <strong>{identifier}</strong>
          </p>
        ))}
      </section>
      <div class="columns">
        <div class="stack">
          <Section id="messages" title="Messages">
            <RecentList
              items={listMessages(consoleContext)}
              maxCount={MAX_MESSAGE_COUNT}
              emptyText="Texts, emails and pushes appear here, and so do sign-in codes."
              renderItem={renderMessage}
            />
          </Section>
        </div>
        <div class="stack">
          <PaymentSections standIns={consoleContext.standIns} />
        </div>
        <div class="stack">
          <ControlSections {...consoleContext} />
        </div>
      </div>
      <script type="module" src="/dev/console-script.js" />
    </main>,
  )
}

function renderMessage({
  channel,
  to,
  subject,
  text,
  htmlUrl,
  sentAt,
}: DevMessage): JSX.Element {
  return (
    <>
      <div class="row spread">
        <span class="row">
          <span class="badge">{CHANNEL_LABELS[channel]}</span>
          <strong>{to.startsWith('+') ? formatPhone(to) : to}</strong>
        </span>
        <span class="muted">{formatNairobiTime(sentAt)}</span>
      </div>
      {subject && <strong>{subject}</strong>}
      <p class="message">{highlightText(text)}</p>
      {htmlUrl && <a href={htmlUrl}>Open the email</a>}
    </>
  )
}

function highlightText(text: string): ComponentChildren {
  // With one capture group, split puts each match at an odd index.
  return text.split(HIGHLIGHT_PATTERN).map((part, index) => {
    if (index % 2 === 0) return part
    return part.startsWith('http') ? (
      <a href={part}>{part}</a>
    ) : (
      <mark>{part}</mark>
    )
  })
}
