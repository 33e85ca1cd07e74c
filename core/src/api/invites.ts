import { z } from 'zod';
import { field } from '../tables';
import { language } from './auth';

export const INVITE_DAYS = 14;

/** An invite link is the server's public address, this path and the token. */
export const JOIN_PATH = '/join/';

/** The token of an invite link, which may be pasted with a whole message around it. */
export const tokenIn = (text: string): string | undefined =>
  new RegExp(`${JOIN_PATH}([\\w-]+)`).exec(text)?.[1];

export const scopeRequest = z.object({ scopeId: field.id });

/** With a `memberId`, the invite is for that placeholder alone. */
export const inviteRequest = scopeRequest.extend({ memberId: field.id.nullable().default(null) });

export const mailInviteRequest = inviteRequest.extend({
  email: field.email,
  language: language.default('en'),
});

export const inviteResponse = z.object({ url: z.string(), expiresAt: field.moment });

export const previewRequest = z.object({ token: z.string().max(200) });

/** Without a `memberId`, the user joins as someone new, unless the invite is for one placeholder. */
export const acceptRequest = previewRequest.extend({ memberId: inviteRequest.shape.memberId });

export const acceptResponse = z.object({ scopeId: field.id, kind: z.enum(['group', 'household']) });

export const previewResponse = acceptResponse.extend({
  name: z.string(),
  inviterName: z.string(),
  /** Whether the user is in already. */
  joined: z.boolean(),
  /** Whether the invite is for the one place listed. */
  personal: z.boolean(),
  /** The placeholders that the user may take over. */
  places: z.array(z.object({ id: field.id, name: z.string(), position: z.int(), heldBefore: z.boolean() })),
});

export type InviteRequest = z.infer<typeof inviteRequest>;
export type MailInviteRequest = z.infer<typeof mailInviteRequest>;
export type InviteResponse = z.infer<typeof inviteResponse>;
export type AcceptRequest = z.infer<typeof acceptRequest>;
export type AcceptResponse = z.infer<typeof acceptResponse>;
export type InvitePreview = z.infer<typeof previewResponse>;
