import * as z from 'zod';
import { done, emptyBody, idParams, pageOf, pageQuery } from '../fields';
import {
  codeRequest,
  codeVerification,
  device,
  ownStore,
  partnerChanges,
  partnerProfile,
  passwordChange,
  roles,
  signedIn,
  storeChanges,
  user,
  userChanges,
  vendorLogin,
  vendorRegistration,
} from '../schemas/accounts';
import { address, place, placeQuery, pointQuery, savedAddressInput } from '../schemas/addresses';
import type { RouteTable } from './definition';

export const accountRoutes = {
  'POST /auth/otp/request': {
    summary: 'Send a sign-in code',
    access: 'public',
    body: codeRequest,
    reply: z.object({ retryAfter: z.number() }),
  },
  'POST /auth/otp/verify': {
    summary: 'Sign in as a customer or partner',
    access: 'public',
    body: codeVerification,
    reply: signedIn,
  },
  'POST /auth/vendor/register': {
    summary: 'Register a store',
    access: 'public',
    body: vendorRegistration,
    reply: signedIn,
  },
  'POST /auth/vendor/login': {
    summary: 'Sign in as a vendor',
    access: 'public',
    body: vendorLogin,
    reply: signedIn,
  },
  'POST /auth/logout': { summary: 'Sign out', access: roles, admits: 'suspended', reply: done },
  'GET /me': { summary: 'The signed-in user', access: roles, admits: 'suspended', reply: user },
  'PATCH /me': {
    summary: 'Change name, e-mail or notifications',
    access: roles,
    admits: 'pending',
    body: userChanges,
    reply: user,
  },
  'POST /me/password': {
    summary: 'Change the password and end other sign-ins',
    access: ['vendor'],
    admits: 'pending',
    body: passwordChange,
    reply: done,
  },
  'POST /deletion-requests': {
    summary: 'Ask for personal data to be erased',
    access: roles,
    admits: 'suspended',
    body: emptyBody,
    reply: user,
  },
  'POST /devices': {
    summary: 'Register this install for notices',
    access: roles,
    body: device,
    reply: done,
  },
  'DELETE /devices': {
    summary: 'Forget an install',
    access: roles,
    query: device.pick({ token: true }),
    reply: done,
  },
  'GET /vendor/store': {
    summary: "The vendor's own store",
    access: ['vendor'],
    admits: 'pending',
    reply: ownStore,
  },
  'PATCH /vendor/store': {
    summary: 'Change store details, logo or opening',
    access: ['vendor'],
    admits: 'pending',
    body: storeChanges,
    reply: ownStore,
  },
  'GET /partner/profile': {
    summary: "The partner's profile",
    access: ['partner'],
    reply: partnerProfile,
  },
  'PATCH /partner/profile': {
    summary: 'Change name or vehicle, or go online',
    access: ['partner'],
    body: partnerChanges,
    reply: partnerProfile,
  },
} as const satisfies RouteTable;

export const addressRoutes = {
  'GET /addresses': {
    summary: 'Saved addresses, the default first',
    access: ['customer'],
    query: pageQuery,
    reply: pageOf(address),
  },
  'POST /addresses': {
    summary: 'Save an address',
    access: ['customer'],
    body: savedAddressInput,
    reply: address,
  },
  'PATCH /addresses/:id': {
    summary: 'Change an address or make it the default',
    access: ['customer'],
    params: idParams,
    body: savedAddressInput.partial(),
    reply: address,
  },
  'DELETE /addresses/:id': {
    summary: 'Delete an address',
    access: ['customer'],
    params: idParams,
    reply: done,
  },
  'GET /geo/search': {
    summary: 'Find towns by name, nearest first when given a point',
    access: 'public',
    query: placeQuery,
    reply: pageOf(place),
  },
  'GET /geo/reverse': {
    summary: 'The town nearest to a point',
    access: 'public',
    query: pointQuery,
    reply: place,
  },
} as const satisfies RouteTable;
