import { api, sending } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    sendCode: build.mutation({ query: sending('post', '/auth/otp') }),
    verifyCode: build.mutation({ query: sending('post', '/auth/verify') }),
    endSession: build.mutation({ query: sending('delete', '/auth/session') }),
    endEverySession: build.mutation({ query: sending('delete', '/auth/sessions') }),
    me: build.query({ query: () => '/me', providesTags: ['Me'] }),
    editMe: build.mutation({
      query: sending('patch', '/me'),
      invalidatesTags: (user, problem, { name }) => (name ? ['Members'] : []),
    }),
  }),
});

export const {
  useEditMeMutation,
  useEndEverySessionMutation,
  useMeQuery,
  useSendCodeMutation,
  useVerifyCodeMutation,
} = accountApi;
