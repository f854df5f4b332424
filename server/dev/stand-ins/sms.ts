import Database from 'better-sqlite3'
import {
  encodeSms,
  type EncodedSms,
} from '../../src/providers/sms/sms-encoding.js'
import type { SmsSender } from '../../src/providers/sms/sms-sender.js'
import { createModeControls, deliverInMode, type ModeControls } from './mode.js'
import type { LogStamp, StandIn } from './stand-in.js'

/** `text` is what the phone would show, after the production encoder has normalized it. */
export interface RecordedSms extends EncodedSms, LogStamp {
  to: string
}

export interface SmsStandIn extends ModeControls {
  /** Read from the table on each access, oldest first. */
  readonly messages: RecordedSms[]
}

export function createSmsStandIn(
  createLogStamp: () => LogStamp,
): StandIn<SmsSender, SmsStandIn> {
  const modeControls = createModeControls()
  const database = new Database(':memory:')
  database.exec(
    'CREATE TABLE sms_messages (sequence INTEGER PRIMARY KEY, sentAt INTEGER, "to" TEXT, text TEXT, encoding TEXT)',
  )
  const insertMessage = database.prepare<RecordedSms>(
    'INSERT INTO sms_messages VALUES (:sequence, :sentAt, :to, :text, :encoding)',
  )
  const selectMessages = database.prepare<[], RecordedSms>(
    'SELECT * FROM sms_messages ORDER BY sequence',
  )

  return {
    provider: {
      async sendSms({ to, text }) {
        const encodedSms = encodeSms(text)
        await deliverInMode(modeControls.getMode(), () =>
          insertMessage.run({ to, ...encodedSms, ...createLogStamp() }),
        )
      },
    },
    controls: {
      ...modeControls,
      get messages() {
        return selectMessages.all()
      },
    },
    reset: () => database.exec('DELETE FROM sms_messages'),
    close: async () => void database.close(),
  }
}
