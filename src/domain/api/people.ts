import { z } from 'zod';

import {
  base64Key,
  count,
  id,
  instant,
  INVITATION_STATES,
  MEMBERSHIP_STATUSES,
  person,
  ROLES,
  smallCiphertext,
} from '../model';
import { pinField } from '../text';
import { grantPair } from './capsules';
import { byId, done, pageOf, pageQuery, type Route } from './route';

const invitationToken = z.string().regex(/^[\w-]{22}$/);

export const membership = z.object({
  id,
  capsuleId: id,
  person,
  role: z.enum(ROLES),
  status: z.enum(MEMBERSHIP_STATUSES),
  joinedAt: instant.nullable(),
  /** What an owner's device needs to check a request and admit it. Null once answered. */
  request: z
    .object({
      publicKey: base64Key,
      keyProof: base64Key,
      invitationId: id,
      encSecret: smallCiphertext,
    })
    .nullable(),
});
export type Membership = z.infer<typeof membership>;

export const invitation = z.object({
  id,
  capsuleId: id,
  role: z.enum(ROLES),
  state: z.enum(INVITATION_STATES),
  createdAt: instant,
  expiresAt: instant,
  failedAttempts: count,
  /** The link's secret and the PIN, wrapped for owners. */
  encSecret: smallCiphertext,
  usedBy: person.nullable(),
});
export type Invitation = z.infer<typeof invitation>;

export const joinRequest = z.object({ membershipId: id, capsuleId: id, requestedAt: instant });
export type JoinRequest = z.infer<typeof joinRequest>;

export const peopleRoutes = {
  listMemberships: {
    method: 'GET',
    path: '/capsules/:id/memberships',
    summary: 'List the active members and, for owners, the join requests; oldest first',
    params: byId,
    query: pageQuery,
    response: pageOf(membership),
  },
  admitMember: {
    method: 'POST',
    path: '/memberships/:id/admit',
    summary: 'Admit a join request and hand over the keys',
    params: byId,
    body: z.object({ invitationId: id, grants: grantPair }),
    response: membership,
  },
  declineMember: {
    method: 'POST',
    path: '/memberships/:id/decline',
    summary: 'Decline a join request',
    params: byId,
    response: done,
  },
  changeRole: {
    method: 'PATCH',
    path: '/memberships/:id',
    summary: "Change a member's role",
    params: byId,
    body: z.object({ role: z.enum(ROLES) }),
    response: membership,
  },
  removeMember: {
    method: 'DELETE',
    path: '/memberships/:id',
    summary: 'Remove a member',
    params: byId,
    response: done,
  },
  createInvitation: {
    method: 'POST',
    path: '/capsules/:id/invitations',
    summary: 'Create an invitation for one person',
    isRepeatable: true,
    params: byId,
    body: z.object({
      id,
      role: z.enum(ROLES),
      token: invitationToken,
      pin: pinField,
      encSecret: smallCiphertext,
    }),
    response: invitation,
  },
  listInvitations: {
    method: 'GET',
    path: '/capsules/:id/invitations',
    summary: 'List invitations, newest first',
    params: byId,
    query: pageQuery,
    response: pageOf(invitation),
  },
  revokeInvitation: {
    method: 'POST',
    path: '/invitations/:id/revoke',
    summary: 'Revoke an open invitation',
    isRepeatable: true,
    params: byId,
    response: invitation,
  },
  join: {
    method: 'POST',
    path: '/join',
    summary: 'Ask to join; the fifth wrong PIN expires the invitation',
    body: z.object({
      token: invitationToken,
      pin: pinField,
      keyProof: base64Key,
      encJoinKey: smallCiphertext,
    }),
    response: joinRequest,
  },
  listJoinRequests: {
    method: 'GET',
    path: '/join-requests',
    summary: "List the caller's own requests that still wait for an owner",
    query: pageQuery,
    response: pageOf(joinRequest),
  },
  block: {
    method: 'POST',
    path: '/blocks',
    summary: 'Block a person and remove them from every capsule that the caller owns',
    isRepeatable: true,
    body: z.object({ userId: id }),
    response: done,
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'List blocked people',
    query: pageQuery,
    response: pageOf(person),
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:id',
    summary: 'Unblock the person with this id',
    isRepeatable: true,
    params: byId,
    response: done,
  },
} as const satisfies Record<string, Route>;
