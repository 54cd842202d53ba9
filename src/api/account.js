import { api } from './api';
import { sending } from './endpointParts';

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
    sendEmailCode: build.mutation({ query: sending('post', '/me/email/code') }),
    confirmEmail: build.mutation({ query: sending('put', '/me/email') }),
    forgetEmail: build.mutation({ query: sending('delete', '/me/email') }),
    requestDeletion: build.mutation({
      query: sending('post', '/me/deletion'),
      invalidatesTags: ['Shares'],
    }),
    withdrawDeletion: build.mutation({ query: sending('delete', '/me/deletion') }),
  }),
});

const GIVE_THE_USER = [
  'me',
  'editMe',
  'confirmEmail',
  'forgetEmail',
  'requestDeletion',
  'withdrawDeletion',
];

/** Matches every answer whose payload is the User. */
export const userArrived = action =>
  GIVE_THE_USER.some(name => accountApi.endpoints[name].matchFulfilled(action));

export const {
  useConfirmEmailMutation,
  useEditMeMutation,
  useEndEverySessionMutation,
  useForgetEmailMutation,
  useMeQuery,
  useRequestDeletionMutation,
  useSendCodeMutation,
  useSendEmailCodeMutation,
  useVerifyCodeMutation,
  useWithdrawDeletionMutation,
} = accountApi;
