import { useMutation } from '@tanstack/react-query';

import { Banner, Button, SectionHeader, SegmentedControl } from '@/components';

import { refundSubscription, type StoreBehavior, useStoreBehavior } from '../billing.fake';

const BEHAVIORS: { value: StoreBehavior; label: string }[] = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'fail', label: 'Fail' },
  { value: 'slow', label: 'Slow' },
];

type Props = { onComplete: () => void };

export function StoreSection({ onComplete }: Props) {
  const selectedBehavior = useStoreBehavior((state) => state.behavior);
  const refund = useMutation({ mutationFn: refundSubscription, onSuccess: onComplete });

  return (
    <>
      <SectionHeader title="Purchases" />
      <SegmentedControl
        options={BEHAVIORS}
        value={selectedBehavior}
        onChange={(behavior) => useStoreBehavior.setState({ behavior })}
      />
      {refund.error && <Banner tone="loss" message={refund.error.message} />}
      <Button
        label="Refund subscription"
        variant="secondary"
        compact
        loading={refund.isPending}
        onPress={() => refund.mutate()}
      />
    </>
  );
}
