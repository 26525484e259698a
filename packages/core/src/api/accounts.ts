import { z } from 'zod';
import { allergenSchema, dietSchema } from './catalog';
import {
  calendarDay,
  id,
  idParams,
  instant,
  pageOf,
  pageQuery,
  requiredText,
  text,
} from './fields';
import { route } from './route';

export const PROVIDERS = ['google', 'facebook', 'apple'] as const;
export const providerSchema = z.enum(PROVIDERS);
export type Provider = z.output<typeof providerSchema>;

export const APP_SCHEME = 'org.homedelivery.app';
/** Where sign-in and the gateway's page return to, under the app's scheme or the server's address. */
export const SIGN_IN_RETURN_PATH = 'auth/done';
export const PAYMENT_RETURN_PATH = 'payment/done';

export const MAX_NAME_LENGTH = 100;

export const userSchema = z.object({
  id: z.string(),
  authProvider: providerSchema,
  name: z.string(),
  /** E.164, or empty until the profile is set up. */
  phone: z.string(),
  dateOfBirth: z.string().nullable(),
  defaultAddressId: z.string().nullable(),
  /** The server always sends these two. A profile that an earlier version saved lacks them. */
  diets: z.array(dietSchema).optional(),
  avoidAllergens: z.array(allergenSchema).optional(),
  createdAt: instant,
});
export type User = z.output<typeof userSchema>;

export const profileChangesSchema = z
  .object({
    name: requiredText(MAX_NAME_LENGTH, 'Enter your name'),
    phone: requiredText(64, 'Enter your phone number'),
    dateOfBirth: calendarDay.nullable(),
    defaultAddressId: id.nullable(),
    diets: z.array(dietSchema).max(30),
    avoidAllergens: z.array(allergenSchema).max(30),
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChangesSchema>;

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: instant,
  lastSeenAt: instant,
  current: z.boolean(),
});
export type Device = z.output<typeof deviceSchema>;

const providerParams = z.object({ provider: providerSchema });

const providerCallback = {
  path: '/auth/:provider/callback',
  access: 'anyone',
  params: providerParams,
  reply: 'redirect',
} as const;

export const accountRoutes = {
  startSignIn: route({
    method: 'GET',
    path: '/auth/:provider/start',
    access: 'anyone',
    summary: 'Go through the provider and back to `redirectUri`, with `code` or `error`',
    params: providerParams,
    query: z.object({
      redirectUri: requiredText(500),
      challenge: z.string().regex(/^[\w-]{43}$/, 'Send the base64url SHA-256 of the verifier'),
      state: requiredText(500),
      loginHint: text(200).optional(),
    }),
    reply: 'redirect',
  }),
  receiveProviderRedirect: route({
    ...providerCallback,
    method: 'GET',
    summary: 'Where Google and Facebook send the browser back to',
  }),
  receiveProviderForm: route({
    ...providerCallback,
    method: 'POST',
    summary: 'Where Apple sends the browser back to, with a form',
    upload: true,
    bodyLimit: 16 * 1024,
  }),
  finishSignIn: route({
    method: 'POST',
    path: '/auth/:provider',
    access: 'anyone',
    summary: 'Exchange a sign-in code for a session token',
    params: providerParams,
    body: z.object({
      code: requiredText(200),
      verifier: requiredText(200),
      deviceName: text(80).optional(),
    }),
    reply: z.object({ token: z.string(), isNew: z.boolean() }),
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'customer',
    summary: 'End this session',
  }),
  getMe: route({
    method: 'GET',
    path: '/me',
    access: 'customer',
    summary: "The customer's profile",
    reply: userSchema,
  }),
  updateMe: route({
    method: 'PUT',
    path: '/me',
    access: 'customer',
    summary: 'Change the fields that are sent',
    body: profileChangesSchema,
    reply: userSchema,
  }),
  deleteMe: route({
    method: 'DELETE',
    path: '/me',
    access: 'customer',
    summary: 'Delete the account; 409 `account_busy` while an order or a payment is open',
  }),
  exportMe: route({
    method: 'GET',
    path: '/me/export',
    access: 'customer',
    summary: 'Everything held about the customer',
    streamed: true,
    reply: z.looseObject({ exportedAt: instant, profile: userSchema }),
  }),
  listDevices: route({
    method: 'GET',
    path: '/me/devices',
    access: 'customer',
    summary: 'The devices that are signed in',
    query: pageQuery,
    reply: pageOf(deviceSchema),
  }),
  signOutDevice: route({
    method: 'DELETE',
    path: '/me/devices/:id',
    access: 'customer',
    summary: 'Sign one device out',
    params: idParams,
  }),
};
