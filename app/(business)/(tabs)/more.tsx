import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { TabScreen } from '@/components/layout'
import { BusinessHeader } from '@/components/more/business-header'
import { MENU_GROUPS, type MenuItem } from '@/components/more/menu-groups'
import { useMenuValues } from '@/components/more/use-menu-values'
import { canOpenRoute } from '@/components/navigation/route-permissions'
import { Badge, ListGroup, ListRow, Notice } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'

const VERIFICATION_TONES = {
  none: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
} as const

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation(['more', 'errors'])
  const { permissions, features, verified, isSuspended } = useActiveBusiness()
  const values = useMenuValues()

  function isVisible({ path, permission }: MenuItem): boolean {
    return permission
      ? permissions.includes(permission)
      : canOpenRoute(permissions, path)
  }

  function renderBadge({ name, feature }: MenuItem): ReactNode {
    if (feature && !features.includes(feature))
      return <Badge icon="lock" label={t('locked')} />
    if (name !== 'idVerification') return null
    return (
      <Badge
        label={t(`verification.${verified}`)}
        tone={VERIFICATION_TONES[verified]}
      />
    )
  }

  return (
    <TabScreen title={t('title')}>
      <BusinessHeader />
      {isSuspended && (
        <Notice tone="danger" message={t('errors:codes.shop_suspended')} />
      )}
      {MENU_GROUPS.map((group) => (
        <ListGroup key={group.name} title={t(`groups.${group.name}`)}>
          {group.items.filter(isVisible).map((item) => {
            const badge = renderBadge(item)
            return (
              <ListRow
                key={item.name}
                title={t(`items.${item.name}`)}
                icon={item.icon}
                tone={group.tone}
                value={badge ? undefined : values[item.name]}
                trailing={badge}
                onPress={() => router.push(item.path)}
              />
            )
          })}
        </ListGroup>
      ))}
    </TabScreen>
  )
}
