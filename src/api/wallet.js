import { api } from './api';
import { pagesOf } from './endpointParts';

export const { useWalletInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    wallet: build.infiniteQuery({ ...pagesOf('/wallet'), providesTags: ['Wallet'] }),
  }),
});
