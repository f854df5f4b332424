import { describe, expect, it } from 'vitest'
import { API_ROUTES } from '../../src/api/routes.js'
import { createMember, createSeller } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'
import { buildPath } from './route-samples.js'

/** From the most to the least privileged. */
const CALLERS = ['owner', 'manager', 'orders', 'otherOwner', 'signedOut']

/** Each operation under the least privileged caller that may use it. */
const OPERATIONS_BY_CALLER = {
  signedOut: 'sendSignInCode verifySignInCode listCountries listPlans',
  otherOwner: `signOut signOutEverywhere getCurrentUser updateCurrentUser checkAccountDeletion deleteAccount
    checkSlug listBusinesses createBusiness`,
  orders: `getBusiness getBusinessOverview getHome listNotifications markNotificationsRead
    listProducts getProduct listDeliveryAreas
    listOrders getOrderCounts getOrder getOrderReceipt quoteOrder createOrder cancelOrder returnOrderItems
    sendPayLink claimOrderReceipt retryOrderRefund resendOrderTexts dismissOrderNotice
    listActionItems resolveActionItem
    listRecentRiders getDispatchPreview dispatchOrder changeRider getDelivery getDeliveryPhoto receiveRiderCash
    listCustomers getCustomer listCustomerOrders updateCustomer
    listBills getBillTotals sendBill getBill getBillDocument resendBill voidBill claimBillReceipt retryBillRefund`,
  manager: `updateSite previewSite updateBusinessSettings
    uploadImage createProduct updateProduct archiveProduct applyProductAction getNetAmounts
    createStatusCaption getStatusImage createDeliveryArea updateDeliveryArea deleteDeliveryArea
    listDiscounts saveDiscount deleteDiscount
    listTrackingLinks createTrackingLink renameTrackingLink deleteTrackingLink
    listSubscribers countSubscribers removeSubscription
    listCampaigns getCampaign saveCampaignDraft deleteCampaignDraft getCampaignPreview sendCampaignTest
    sendCampaign resendCampaign listRiderCash exportOrders`,
  owner: `listStaff setStaffRole removeStaffMember inviteStaffMember cancelInvitation
    getPayoutSummary listPayouts requestPayout setPayoutSchedule sendPayoutDestinationCode setPayoutDestination
    listStatementEntries exportStatement getIdVerification uploadIdImage submitId`,
}

const REFUSAL_CODES = {
  manager: 'forbidden',
  orders: 'forbidden',
  otherOwner: 'access_revoked',
  signedOut: 'unauthenticated',
}

const ACCESS_TABLE = Object.entries(OPERATIONS_BY_CALLER).flatMap(
  ([lastAllowedCaller, operationIds]) =>
    operationIds
      .split(/\s+/)
      .map((operationId) => ({ operationId, lastAllowedCaller })),
)

describe('API access', () => {
  it('lists every route in the table', () => {
    const getIds = (rows) => rows.map(({ operationId }) => operationId).sort()
    expect(getIds(ACCESS_TABLE)).toEqual(getIds(API_ROUTES))
  })

  it.each(ACCESS_TABLE)(
    'allows $operationId down to $lastAllowedCaller, and refuses the rest',
    async ({ operationId, lastAllowedCaller }) => {
      const server = await createTestServer()
      const { business, userApi } = createSeller(server, { plan: 'pro' })
      const clients = {
        owner: userApi,
        manager: createMember(server, business, 'manager').userApi,
        orders: createMember(server, business, 'orders').userApi,
        otherOwner: createSeller(server, { plan: 'pro' }).userApi,
        signedOut: server.http,
      }
      const route = API_ROUTES.find(
        (candidate) => candidate.operationId === operationId,
      )

      const outcomes = []
      for (const caller of CALLERS) {
        const { body } = await clients[caller][route.method](
          buildPath(route, { businessId: business.id }),
        )
        outcomes.push(
          Object.values(REFUSAL_CODES).includes(body.code)
            ? body.code
            : 'allowed',
        )
      }

      const lastAllowedIndex = CALLERS.indexOf(lastAllowedCaller)
      expect(outcomes).toEqual(
        CALLERS.map((caller, index) =>
          index <= lastAllowedIndex ? 'allowed' : REFUSAL_CODES[caller],
        ),
      )
    },
  )
})
