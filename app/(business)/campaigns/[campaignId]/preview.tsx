import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getCampaignPreviewOptions } from '@/api/generated/@tanstack/react-query.gen'
import { SendActions } from '@/components/campaigns/send-actions'
import { QueryState, StackScreen } from '@/components/layout'
import { Avatar, CardSkeleton, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useCampaign } from '@/hooks/use-campaigns'
import { useDeviceServices } from '@/hooks/use-device-services'

export default function CampaignPreviewScreen(): ReactElement {
  const { t } = useTranslation('campaigns')
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>()
  const business = useActiveBusiness()
  const { WebView } = useDeviceServices()
  const { data: campaign } = useCampaign(campaignId)
  // A cached preview could show an earlier version of the draft.
  const query = useQuery({
    ...getCampaignPreviewOptions({
      path: { businessId: business.id, campaignId },
    }),
    gcTime: 0,
  })

  return (
    <StackScreen
      title={t('preview.title')}
      isScrollable={false}
      footer={campaign?.status === 'draft' && <SendActions draft={campaign} />}
    >
      <View className="flex-1 px-4">
        <QueryState query={query} skeleton={<CardSkeleton lineCount={8} />}>
          {({ html }) => (
            <View className="flex-1 overflow-hidden rounded-t-2xl border border-b-0 border-border bg-card">
              <View className="flex-row items-center gap-3 border-b border-border p-3">
                <Avatar
                  name={business.name}
                  imageUrl={business.logoUrl}
                  size={40}
                />
                <View className="flex-1">
                  <Text weight="semibold" numberOfLines={2}>
                    {campaign?.subject}
                  </Text>
                  <Text variant="caption" numberOfLines={1}>
                    {t('preview.from', { shopName: business.name })}
                  </Text>
                </View>
              </View>
              <WebView
                source={{ html }}
                accessibilityLabel={t('preview.label')}
              />
            </View>
          )}
        </QueryState>
      </View>
    </StackScreen>
  )
}
