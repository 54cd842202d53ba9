import { api } from './api';
import { itemsOf, pagesOf } from './endpointParts';

export const { useDoctorQuery, useDoctorsInfiniteQuery, useSpecialtiesQuery } = api.injectEndpoints(
  {
    endpoints: build => ({
      doctors: build.infiniteQuery({ ...pagesOf('/doctors'), providesTags: ['Doctors'] }),
      doctor: build.query({ query: id => `/doctors/${id}`, providesTags: ['Doctors'] }),
      specialties: build.query({
        query: params => ({ url: '/specialties', params }),
        transformResponse: itemsOf,
      }),
    }),
  }
);
