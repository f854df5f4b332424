import { load } from 'cheerio'
import type { Response } from 'supertest'
import type { TestServer } from './test-server.js'

export type BuyerPage = ReturnType<typeof parsePage>

export const BUYER_DETAILS = {
  buyerName: 'Amina Wanjiru',
  buyerPhone: '0712 345 678',
  address: 'Mpaka Road, gate 4',
}

function parsePage(response: Response, url: string) {
  const $ = load(response.text)
  const getTexts = (selector: string) =>
    $(selector)
      .toArray()
      .map((element) => $(element).text())
  return {
    $,
    url,
    status: response.status,
    headers: response.headers,
    html: response.text,
    text: $('main').text(),
    heading: $('h1').text(),
    getTexts,
    getValue: (name: string) => $(`[name="${name}"]`).val(),
    getFieldError: (name: string) =>
      $(`[name="${name}"]`).closest('.field').find('.field-error').text(),
  }
}

/** A browser without JavaScript: it keeps cookies, follows redirects within the site, and submits a form's own fields. */
export function createBuyer(server: TestServer) {
  const browser = server.createBrowser()

  function followRedirects(
    response: Response,
    url: string,
  ): Promise<BuyerPage> | BuyerPage {
    const { location } = response.headers
    return location?.startsWith('/')
      ? openPage(location)
      : parsePage(response, location ?? url)
  }

  async function openPage(url: string): Promise<BuyerPage> {
    return followRedirects(await browser.get(url), url)
  }

  /** Submits the form that `selector` is or is inside, with `values` typed over its own. */
  async function submitForm(
    page: BuyerPage,
    selector: string,
    values: Record<string, string> = {},
  ) {
    const form = page.$(selector).first().closest('form')
    const action = form.attr('action')
    if (!action)
      throw new Error(`Page ${page.url} has no form at selector ${selector}`)
    const fields = new URLSearchParams(
      form.serializeArray().map(({ name, value }) => [name, value]),
    )
    for (const [name, value] of Object.entries(values)) fields.set(name, value)
    return followRedirects(
      await browser.post(action).type('form').send(fields.toString()),
      action,
    )
  }

  function openCheckout(
    shop: { slug: string },
    variantId: string,
    quantity = 1,
  ) {
    return openPage(
      `/${shop.slug}/checkout?variantId=${variantId}&quantity=${quantity}`,
    )
  }

  function submitCheckout(
    page: BuyerPage,
    values: Record<string, string> = {},
  ) {
    return submitForm(page, '.checkout', { ...BUYER_DETAILS, ...values })
  }

  return {
    openPage,
    submitForm,
    openCheckout,
    submitCheckout,
    buyNow: async (
      shop: { slug: string },
      variantId: string,
      values: Record<string, string> = {},
    ) => submitCheckout(await openCheckout(shop, variantId), values),
    addToCart: async (
      shop: { slug: string },
      product: { itemNumber: number },
      values: Record<string, string> = {},
    ) =>
      submitForm(
        await openPage(`/${shop.slug}/p/${product.itemNumber}`),
        '#purchase',
        values,
      ),
  }
}
