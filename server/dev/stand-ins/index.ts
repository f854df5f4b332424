import { createDiskStorage } from '../../src/providers/file-storage/disk-storage.js'
import type { Providers } from '../../src/providers/providers.js'
import {
  createAutomaticAnswers,
  type AutomaticAnswers,
} from './automatic-answers.js'
import {
  startCardStandIn,
  type CardStandIn,
  type CardStandInOptions,
} from './card/index.js'
import { startEmailStandIn, type EmailStandIn } from './email.js'
import { startMpesaStandIn, type MpesaStandIn } from './mpesa/index.js'
import { createPushStandIn, type PushStandIn } from './push.js'
import { createSmsStandIn, type SmsStandIn } from './sms.js'
import type { LogStamp } from './stand-in.js'

interface StandInOptions extends CardStandInOptions {
  filesDirectory: string
}

export interface StandIns {
  providers: { [Name in keyof Providers]: NonNullable<Providers[Name]> }
  mpesa: MpesaStandIn
  card: CardStandIn
  sms: SmsStandIn
  email: EmailStandIn
  push: PushStandIn
  /** Off until `isEnabled` is set. */
  automaticAnswers: AutomaticAnswers
  /** Clears the recorded requests and sets every mode to `up`. */
  reset(): void
  close(): Promise<void>
}

/** M-Pesa, card and email are loopback servers, reached through the production adapters. */
export async function startStandIns(
  options: StandInOptions,
): Promise<StandIns> {
  let sequence = 0
  const createLogStamp = (): LogStamp => ({
    sequence: ++sequence,
    sentAt: options.now(),
  })
  const automaticAnswers = createAutomaticAnswers()
  const [mpesa, card, email] = await Promise.all([
    startMpesaStandIn(options.now, automaticAnswers),
    startCardStandIn(options, automaticAnswers),
    startEmailStandIn(createLogStamp),
  ])
  const sms = createSmsStandIn(createLogStamp)
  const push = createPushStandIn(createLogStamp)
  const standIns = [mpesa, card, sms, email, push]

  return {
    providers: {
      mpesa: mpesa.provider,
      card: card.provider,
      sms: sms.provider,
      email: email.provider,
      push: push.provider,
      files: createDiskStorage(options.filesDirectory),
    },
    mpesa: mpesa.controls,
    card: card.controls,
    sms: sms.controls,
    email: email.controls,
    push: push.controls,
    automaticAnswers,
    reset() {
      automaticAnswers.cancelAnswers()
      for (const standIn of standIns) {
        standIn.reset()
        standIn.controls.setMode('up')
      }
    },
    async close() {
      automaticAnswers.cancelAnswers()
      await Promise.all(standIns.map((standIn) => standIn.close?.()))
    },
  }
}
