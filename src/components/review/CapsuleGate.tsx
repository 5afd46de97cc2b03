import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Button, EmptyState, FailureState, Screen, Spinner } from '@/components/kit';
import type { Objection } from '@/domain/refusals';
import type { OpenedCapsule } from '@/services/capsules';
import { useT } from '@/state/locale';
import { useMemberCapsule } from '@/state/shelfHooks';

interface CapsuleGateProps {
  capsuleId: string;
  whyNot(capsule: OpenedCapsule): Objection;
  children(capsule: OpenedCapsule): ReactNode;
}

/** Mounts a screen of memories only while the member may see it, and afresh for a new role or state. */
export function CapsuleGate({ capsuleId, whyNot, children }: CapsuleGateProps): ReactNode {
  const t = useT();
  const { capsule, error, retry } = useMemberCapsule(capsuleId);
  if (!capsule) {
    return (
      <Screen back>{error ? <FailureState error={error} onRetry={retry} /> : <Spinner />}</Screen>
    );
  }

  const objection = whyNot(capsule);
  if (!objection) {
    return (
      <Fragment key={`${capsule.membershipId}/${capsule.role}/${capsule.state}`}>
        {children(capsule)}
      </Fragment>
    );
  }
  return (
    <Screen back>
      <EmptyState icon="lock-closed-outline" title={t(`failures.${objection}`)}>
        <Button
          label={t('review.toCapsule')}
          onPress={() => router.dismissTo(`/capsule/${capsuleId}`)}
        />
      </EmptyState>
    </Screen>
  );
}
