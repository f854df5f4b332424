import type { Permission, PlanFeature } from '@/api/generated'
import type { IconName } from '@/components/ui'
import type { Tone } from '@/constants/theme.constant'
import type { en } from '@/i18n/en'

export type MenuItemName = keyof typeof en.more.items

export interface MenuItem {
  name: MenuItemName
  path: string
  icon: IconName
  /** Hides the row of a route that every role can open. */
  permission?: Permission
  /** Without it in the plan, the row shows a lock. */
  feature?: PlanFeature
}

interface MenuGroup {
  name: keyof typeof en.more.groups
  tone: Tone
  items: MenuItem[]
}

export const MENU_GROUPS: MenuGroup[] = [
  {
    name: 'money',
    tone: 'success',
    items: [
      { name: 'payouts', path: '/payouts', icon: 'credit-card' },
      { name: 'bills', path: '/bills', icon: 'file-text' },
      { name: 'riderCash', path: '/rider-cash', icon: 'truck' },
      { name: 'export', path: '/export', icon: 'download' },
    ],
  },
  {
    name: 'shop',
    tone: 'warning',
    items: [
      { name: 'siteDesigner', path: '/site-designer', icon: 'layout' },
      { name: 'deliveryAreas', path: '/delivery-areas', icon: 'map-pin' },
      { name: 'customers', path: '/customers', icon: 'users' },
    ],
  },
  {
    name: 'grow',
    tone: 'info',
    items: [
      {
        name: 'discounts',
        path: '/discounts',
        icon: 'percent',
        feature: 'discounts',
      },
      { name: 'trackingLinks', path: '/tracking-links', icon: 'link' },
      { name: 'emailMarketing', path: '/email-marketing', icon: 'mail' },
    ],
  },
  {
    name: 'business',
    tone: 'neutral',
    items: [
      {
        name: 'businessSettings',
        path: '/business-settings',
        icon: 'briefcase',
      },
      { name: 'idVerification', path: '/id-verification', icon: 'shield' },
      { name: 'staff', path: '/staff', icon: 'user-plus', feature: 'staff' },
      {
        name: 'plan',
        path: '/plan',
        icon: 'award',
        permission: 'manage_plan',
      },
    ],
  },
  {
    name: 'you',
    tone: 'neutral',
    items: [
      {
        name: 'pendingEdits',
        path: '/pending-edits',
        icon: 'refresh-cw',
        permission: 'manage_products',
      },
      { name: 'settings', path: '/settings', icon: 'settings' },
    ],
  },
]
