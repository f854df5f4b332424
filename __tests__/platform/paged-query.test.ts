import { InfiniteQueryObserver } from '@tanstack/react-query'

import { dropDeepPages, queryClient } from '@/lib/query-client'

afterEach(() => queryClient.clear())

async function observeDeepList() {
  const fetchPage = jest.fn(async ({ pageParam }) => pageParam)
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ['list'],
    queryFn: fetchPage,
    initialPageParam: 0,
    getNextPageParam: (pageIndex: number) => pageIndex + 1,
  })
  const unsubscribe = observer.subscribe(() => undefined)
  await observer.refetch()
  for (let index = 1; index < 10; index++) await observer.fetchNextPage()
  fetchPage.mockClear()
  return { observer, unsubscribe, fetchPage }
}

it('refetches every page of a list that is scrolled down', async () => {
  const { observer, fetchPage } = await observeDeepList()
  await observer.refetch()
  expect(fetchPage).toHaveBeenCalledTimes(10)
})

it('refetches four pages of a list that is back at its top', async () => {
  const { observer, fetchPage } = await observeDeepList()
  dropDeepPages(observer.getCurrentResult().data)
  await observer.refetch()
  expect(fetchPage).toHaveBeenCalledTimes(4)
})

it('keeps four pages of a list whose screen has closed', async () => {
  const { unsubscribe } = await observeDeepList()
  unsubscribe()
  expect(queryClient.getQueryData(['list'])).toMatchObject({
    pages: [0, 1, 2, 3],
  })
})
