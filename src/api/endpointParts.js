import { api } from './api';

/** Spread into a small query whose last answer a patient should still have after a cold start. */
export const keptOffline = { keepUnusedDataFor: Infinity, extraOptions: { isKeptOffline: true } };

/** The definition of an infinite query over a list. Its argument becomes the query string. */
export const pagesOf = url => ({
  query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, after: pageParam } }),
  infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ next }) => next },
});

/** A mutation's `query`. Fields that the path names, as in '/members/:id', fill it; the rest are sent. */
export const sending =
  (method, path) =>
  (fields = {}) => {
    const body = { ...fields };
    const url = path.replace(/:(\w+)/g, (_, name) => {
      delete body[name];
      return encodeURIComponent(fields[name]);
    });
    return { method, url, body };
  };

/** The `transformResponse` of a list that has only one page. */
export const itemsOf = ({ items }) => items;

/** An `onQueryStarted` that dispatches what `actionFor(answer, arg)` gives, unless the request fails. */
export const onAnswer =
  actionFor =>
  async (arg, { dispatch, queryFulfilled }) => {
    const { data } = await queryFulfilled.catch(() => ({}));
    if (data) dispatch(actionFor(data, arg));
  };

/** The action that hands rows to the query that reads one by its id, whose page then needs no wait. */
export const handTo = (endpointName, rows) =>
  api.util.upsertQueryEntries(rows.map(value => ({ endpointName, arg: value.id, value })));
