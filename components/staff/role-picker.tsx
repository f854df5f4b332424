import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { StaffRole } from '@/api/generated'
import { Field } from '@/components/form'
import { ListRow } from '@/components/ui'
import { STAFF_ROLES } from '@/schemas/invitation.schema'
import { cn } from '@/utils/cn'

interface RolePickerProps {
  value: StaffRole
  onChange: (role: StaffRole) => void
}

export function RolePicker({ value, onChange }: RolePickerProps): ReactElement {
  const { t } = useTranslation(['staff', 'common'])
  return (
    <Field label={t('roleLabel')}>
      <View role="radiogroup" className="gap-2">
        {STAFF_ROLES.map((role) => (
          <ListRow
            key={role}
            title={t(`common:roles.${role}`)}
            subtitle={t(`roleDescriptions.${role}`)}
            isSelected={role === value}
            className={cn(
              'rounded-xl border-2 px-3',
              role === value ? 'border-primary' : 'border-border',
            )}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Field>
  )
}
