import { ANYONE } from '../http/guardRoutes.js';
import { anyObject, done } from '../http/schemas.js';
import { pingDatabase } from '../queries/health.js';

export const routes = [
  {
    method: 'GET',
    url: '/health',
    summary: '200 when the database answers',
    roles: ANYONE,
    response: done,
    handle: ({ database }) => pingDatabase(database),
  },
  {
    method: 'GET',
    url: '/openapi.json',
    summary: 'This document',
    roles: ANYONE,
    response: anyObject,
    handle: (context, { server }) => server.swagger(),
  },
];
