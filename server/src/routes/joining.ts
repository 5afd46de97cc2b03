import type { z } from 'zod';

import type { JoinRequest, peopleRoutes } from '@/domain/api/people';
import { LIMITS } from '@/domain/limits';
import { Refusal, refuseIf } from '@/domain/refusals';
import { whyNotUseInvitation } from '@/domain/rules/people';

import { digest, hashPin } from '../accounts/hashes';
import { holdAccount } from '../accounts/sessions';
import type { CapsuleChange } from '../capsules/capsuleChange';
import { changeCapsules } from '../capsules/locking';
import type { Handlers } from '../http/endpoints';
import { pageBySequence } from '../http/paging';
import { found } from '../queries';
import type { Row, Sql } from '../tables';
import { refuseIfBlocked } from './blocks';
import { invitationState } from './invitations';

type Application = z.output<typeof peopleRoutes.join.body>;

function present(row: Row<'memberships'>): JoinRequest {
  const requestedAt = row.requested_at.toISOString();
  return { membershipId: row.id, capsuleId: row.capsule_id, requestedAt };
}

async function invitationWith(db: Sql, token: string): Promise<Row<'invitations'>> {
  const query = db.selectFrom('invitations').selectAll().where('token_hash', '=', digest(token));
  return found(await query.executeTakeFirst());
}

async function countWrongPin({ db }: CapsuleChange, invitation: Row<'invitations'>): Promise<void> {
  const failed_attempts = invitation.failed_attempts + 1;
  await db
    .updateTable('invitations')
    .set({ failed_attempts, state: failed_attempts < LIMITS.pinAttempts ? 'open' : 'expired' })
    .where('id', '=', invitation.id)
    .execute();
}

/** Null for a wrong PIN: throwing here would roll back its count. */
async function apply(
  change: CapsuleChange,
  pinKey: Buffer,
  userId: string,
  { token, pin, keyProof, encJoinKey }: Application,
): Promise<JoinRequest | null> {
  const { db, capsule, now } = change;
  if (change.findMember(userId)) throw new Refusal('already_member');
  const invitation = await invitationWith(db, token);
  const sameRequest = await db
    .selectFrom('memberships')
    .selectAll()
    .where('user_id', '=', userId)
    .where('invitation_id', '=', invitation.id)
    .executeTakeFirst();
  if (sameRequest) return present(sameRequest);
  refuseIf(whyNotUseInvitation(invitationState(invitation, +now)));
  await refuseIfBlocked(change, userId);

  change.tellCapsuleChanged(change.owners);
  if (hashPin(pinKey, invitation.id, pin) !== invitation.pin_hash) {
    await countWrongPin(change, invitation);
    return null;
  }
  await db
    .updateTable('invitations')
    .set({ state: 'used', used_by: userId })
    .where('id', '=', invitation.id)
    .execute();
  const request = {
    role: invitation.role,
    status: 'requested' as const,
    requested_at: now,
    invitation_id: invitation.id,
    key_proof: keyProof,
    enc_join_key: encJoinKey,
  };
  const row = await db
    .insertInto('memberships')
    .values({ ...request, capsule_id: capsule.id, user_id: userId })
    .onConflict((conflict) => conflict.columns(['user_id', 'capsule_id']).doUpdateSet(request))
    .returningAll()
    .executeTakeFirstOrThrow();
  await change.notify(change.owners, 'join_requested', { actor_id: userId });
  return present(row);
}

export const joiningHandlers: Handlers<Pick<typeof peopleRoutes, 'join' | 'listJoinRequests'>> = {
  async join(context, { userId, body }) {
    async function invitingCapsule(db: Sql): Promise<string[]> {
      if (!(await holdAccount(db, userId)).public_key) throw new Refusal('keys_missing');
      return [(await invitationWith(db, body.token)).capsule_id];
    }

    const request = await changeCapsules(context, invitingCapsule, ([change]) =>
      apply(found(change), context.pinKey, userId, body),
    );
    if (!request) throw new Refusal('wrong_pin');
    return request;
  },

  listJoinRequests({ db }, { userId, query }) {
    const rows = db
      .selectFrom('memberships')
      .selectAll()
      .where('user_id', '=', userId)
      .where('status', '=', 'requested');
    return pageBySequence(rows, ['seq', 'desc'], query, present);
  },
};
