import { isNull } from 'drizzle-orm'
import type { JSX } from 'preact'
import {
  businesses,
  PLAN_IDS,
  VERIFICATION_STATUSES,
} from '../../src/db/schema/businesses.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/dates.js'
import { STAND_IN_MODES } from '../stand-ins/mode.js'
import {
  PROVIDER_NAMES,
  type ConsoleContext,
  type ProviderName,
} from './console-context.js'
import { formatNairobiTime, RecentList, Section } from './console-parts.js'

const MAX_BUSINESS_COUNT = 10

const CLOCK_STEPS = {
  '+2 min': 2 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
  '+30 days': 30 * DAY_MS,
}

const PROVIDER_LABELS: Record<ProviderName, string> = {
  mpesa: 'M-Pesa',
  card: 'Card',
  sms: 'SMS',
  email: 'Email',
  push: 'Push',
}

interface OptionButtonsProps {
  label: string
  action: string
  name: string
  options: readonly string[]
  selectedOption: string
}

function OptionButtons({
  label,
  action,
  name,
  options,
  selectedOption,
}: OptionButtonsProps): JSX.Element {
  return (
    <form class="row spread" method="post" action={action} aria-label={label}>
      <span>{label}</span>
      <div class="options">
        {options.map((option) => (
          <button
            name={name}
            value={option}
            aria-pressed={option === selectedOption}
          >
            {option}
          </button>
        ))}
      </div>
    </form>
  )
}

export function ControlSections({
  context,
  standIns,
}: ConsoleContext): JSX.Element {
  const shops = context.db
    .select()
    .from(businesses)
    .where(isNull(businesses.deletedAt))
    .orderBy(businesses.createdAt)
    .all()
  return (
    <>
      <Section id="clock" title="Clock and scheduler">
        <p class="muted">
          The server's time is{' '}
          <strong>{formatNairobiTime(context.clock.now())}</strong> in Nairobi.
          Each step also runs the jobs that are due. A restart returns to the
          real time.
        </p>
        <form class="row" method="post" action="/dev/clock">
          <button formaction="/dev/jobs">Run jobs now</button>
          {Object.entries(CLOCK_STEPS).map(([label, advanceMs]) => (
            <button name="advanceMs" value={advanceMs}>
              {label}
            </button>
          ))}
        </form>
      </Section>
      <Section id="providers" title="Providers">
        <p class="muted">
          Down refuses each request. Slow and garbage act on it, then lose or
          corrupt the response.
        </p>
        {PROVIDER_NAMES.map((name) => (
          <OptionButtons
            label={PROVIDER_LABELS[name]}
            action={`/dev/providers/${name}`}
            name="mode"
            options={STAND_IN_MODES}
            selectedOption={standIns[name].getMode()}
          />
        ))}
        <OptionButtons
          label="Refunds, payouts and receipt checks"
          action="/dev/answers"
          name="mode"
          options={['automatic', 'manual']}
          selectedOption={
            standIns.automaticAnswers.isEnabled ? 'automatic' : 'manual'
          }
        />
      </Section>
      <Section id="businesses" title="Businesses">
        <RecentList
          items={shops}
          maxCount={MAX_BUSINESS_COUNT}
          emptyText="Create a business in the app to change its plan here."
          renderItem={({ name, slug, plan, verified }) => (
            <>
              <a href={`/${slug}`}>
                <strong>{name}</strong>
              </a>
              <OptionButtons
                label="Plan"
                action={`/dev/businesses/${slug}`}
                name="plan"
                options={PLAN_IDS}
                selectedOption={plan}
              />
              <OptionButtons
                label="ID"
                action={`/dev/businesses/${slug}`}
                name="verified"
                options={VERIFICATION_STATUSES}
                selectedOption={verified}
              />
            </>
          )}
        />
      </Section>
    </>
  )
}
