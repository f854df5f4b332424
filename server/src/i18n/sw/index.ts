import web from './web.json' with { type: 'json' }
import storefront from './storefront.json' with { type: 'json' }
import checkout from './checkout.json' with { type: 'json' }
import orderStatus from './order-status.json' with { type: 'json' }
import messages from './messages.json' with { type: 'json' }
import orders from './orders.json' with { type: 'json' }
import delivery from './delivery.json' with { type: 'json' }
import rider from './rider.json' with { type: 'json' }
import documents from './documents.json' with { type: 'json' }
import marketing from './marketing.json' with { type: 'json' }
import payouts from './payouts.json' with { type: 'json' }
import operator from './operator.json' with { type: 'json' }
import signIn from './sign-in.json' with { type: 'json' }
import bills from './bills.json' with { type: 'json' }
import account from './account.json' with { type: 'json' }
import staff from './staff.json' with { type: 'json' }
import statusImage from './status-image.json' with { type: 'json' }

export const sw = {
  web,
  storefront,
  checkout,
  'order-status': orderStatus,
  messages,
  orders,
  delivery,
  rider,
  documents,
  marketing,
  payouts,
  operator,
  'sign-in': signIn,
  bills,
  account,
  staff,
  'status-image': statusImage,
}
