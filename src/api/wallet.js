import { api, pagesOf } from './api';

export const { useWalletInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    wallet: build.infiniteQuery({ ...pagesOf('/wallet'), providesTags: ['Wallet'] }),
  }),
});
