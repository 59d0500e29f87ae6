import { useInfiniteQuery } from '@tanstack/react-query';

import { api } from '../api/client';

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/** Pages through an `{ items, nextCursor }` list. `data` is the first page's body with the `items` of all pages. */
export function usePagedQuery({ path, params, ...options }) {
    return useInfiniteQuery({
        queryFn: ({ pageParam, signal }) => api.get(path, { params: { ...params, cursor: pageParam }, signal }),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        select: joinPages,
        ...options,
    });
}
