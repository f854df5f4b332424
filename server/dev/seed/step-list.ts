import type { DemoStep } from './demo-step.js'
import { shopSteps } from './shops.js'

export const DEMO_STEPS: DemoStep[] = [...shopSteps]
