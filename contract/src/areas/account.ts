import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  emptySchema,
  fileSchema,
  idSchema,
  timeSchema,
  webUrlSchema,
} from '../fields';
import {limits} from '../limits';

export const roleSchema = z.enum(['attendee', 'editor', 'sponsor']);

export const profileFieldsSchema = z.object({
  name: createRequiredTextSchema(limits.nameLength),
  title: createTextSchema(limits.nameLength),
  company: createTextSchema(limits.nameLength),
  bio: createTextSchema(limits.bioLength),
  industry: createTextSchema(limits.interestLength).nullable(),
  interests: z
    .array(createRequiredTextSchema(limits.interestLength))
    .max(
      limits.interestCount,
      `Choose at most ${limits.interestCount} interests.`,
    ),
  photoKey: idSchema.nullable(),
});

export const contactFieldsSchema = z.object({
  contactEmail: z.union(
    [z.literal(''), emailSchema],
    'Enter a valid e-mail address.',
  ),
  contactPhone: createTextSchema(40).regex(
    /^[\d +().-]*$/,
    'Use digits, spaces and + ( ) - only.',
  ),
  contactLink: z.union(
    [z.literal(''), webUrlSchema],
    'Enter a full link that starts with https://',
  ),
  sharesContactDetails: z.boolean(),
});

const editableFieldsSchema = z.object({
  ...profileFieldsSchema.shape,
  ...contactFieldsSchema.shape,
  inDirectory: z.boolean(),
  acceptsMeetings: z.boolean(),
  arrivalDetection: z.boolean(),
  receivesMail: z.boolean(),
  isOnboarded: z.boolean(),
});

export const userSchema = editableFieldsSchema
  .extend({
    id: idSchema,
    email: z.string(),
    // Empty until onboarding when the ticket carries no name.
    name: z.string(),
    ticketId: idSchema,
    role: roleSchema,
    sponsorId: idSchema.nullable(),
    isSuspended: z.boolean(),
    createdAt: timeSchema,
  })
  .meta({id: 'User'});

export type Role = z.infer<typeof roleSchema>;
export type User = z.infer<typeof userSchema>;
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type UserChanges = Partial<z.infer<typeof editableFieldsSchema>>;

export const accountEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    summary: 'Mails a sign-in code. The answer is the same for every address.',
    request: z.object({email: emailSchema}),
    response: emptySchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    summary: 'Exchanges a code for a bearer token, or answers `no_ticket`.',
    request: z.object({
      email: emailSchema,
      code: createRequiredTextSchema(limits.codeLength),
    }),
    response: z.object({token: z.string(), user: userSchema}),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'user',
    summary: 'Invalidates the bearer token.',
    response: emptySchema,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'Returns the caller’s account.',
    response: userSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: 'Changes any editable fields of the account.',
    request: editableFieldsSchema.partial(),
    response: userSchema,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    access: 'user',
    summary: 'Deletes the account. The ticket still admits.',
    response: emptySchema,
  },
  exportMyData: {
    method: 'GET',
    path: '/me/export',
    access: 'user',
    summary: 'Returns the caller’s personal data as a JSON file.',
    isFileExport: true,
    response: fileSchema,
  },
} as const satisfies EndpointTable;
