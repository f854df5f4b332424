import type { Permission, PlanFeature } from '@/api/generated'
import type { IconName } from '@/components/ui'
import type { Tone } from '@/constants/theme.constant'
import type { en } from '@/i18n/en'

export type MenuItemName = keyof typeof en.more.items

export interface MenuItem {
  name: MenuItemName
  path: string
  icon: IconName
  permission: Permission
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
      {
        name: 'payouts',
        path: '/payouts',
        icon: 'credit-card',
        permission: 'manage_payouts',
      },
      {
        name: 'bills',
        path: '/bills',
        icon: 'file-text',
        permission: 'manage_bills',
      },
      {
        name: 'riderCash',
        path: '/rider-cash',
        icon: 'truck',
        permission: 'view_sales',
      },
      {
        name: 'export',
        path: '/export',
        icon: 'download',
        permission: 'view_sales',
      },
    ],
  },
  {
    name: 'shop',
    tone: 'warning',
    items: [
      {
        name: 'siteDesigner',
        path: '/site-designer',
        icon: 'layout',
        permission: 'manage_site',
      },
      {
        name: 'deliveryAreas',
        path: '/delivery-areas',
        icon: 'map-pin',
        permission: 'manage_products',
      },
      {
        name: 'customers',
        path: '/customers',
        icon: 'users',
        permission: 'manage_customers',
      },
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
        permission: 'manage_marketing',
        feature: 'discounts',
      },
      {
        name: 'trackingLinks',
        path: '/tracking-links',
        icon: 'link',
        permission: 'manage_marketing',
      },
      {
        name: 'emailMarketing',
        path: '/email-marketing',
        icon: 'mail',
        permission: 'manage_marketing',
      },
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
        permission: 'manage_site',
      },
      {
        name: 'idVerification',
        path: '/id-verification',
        icon: 'shield',
        permission: 'manage_payouts',
      },
      {
        name: 'staff',
        path: '/staff',
        icon: 'user-plus',
        permission: 'manage_staff',
        feature: 'staff',
      },
      { name: 'plan', path: '/plan', icon: 'award', permission: 'manage_plan' },
    ],
  },
  {
    name: 'you',
    tone: 'neutral',
    items: [
      {
        name: 'notifications',
        path: '/notifications',
        icon: 'bell',
        permission: 'view_business',
      },
      {
        name: 'pendingEdits',
        path: '/pending-edits',
        icon: 'refresh-cw',
        permission: 'manage_products',
      },
      {
        name: 'settings',
        path: '/settings',
        icon: 'settings',
        permission: 'view_business',
      },
    ],
  },
]
