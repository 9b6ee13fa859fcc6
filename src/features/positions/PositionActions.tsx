import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ConfirmDialog, ListGroup, ListRow } from '@/components';
import { positionsText } from '@/i18n/positions';
import { type PositionDetail, useReleasePosition } from '@/query/positions';

import { ProposalRow } from './ProposalRow';
import { RaiseStopSheet } from './RaiseStopSheet';

type Props = { position: PositionDetail; disabled: boolean };

const { raiseStop: raiseStopText, release: releaseText } = positionsText;

export function PositionActions({ position, disabled }: Props) {
  const [openOverlay, setOpenOverlay] = useState<'raiseStop' | 'release' | null>(null);
  const release = useReleasePosition(position.id);
  const { isReadOnly, closeRequestedAt, market } = position;

  function closeOverlay() {
    setOpenOverlay(null);
    release.reset();
  }

  return (
    <>
      <ListGroup>
        {!isReadOnly && closeRequestedAt === null && (
          <ListRow
            icon="arrow-up"
            title={raiseStopText.title}
            subtitle={market.isOpen ? undefined : raiseStopText.marketClosed}
            disabled={disabled}
            onPress={market.isOpen ? () => setOpenOverlay('raiseStop') : undefined}
          />
        )}
        <ProposalRow signalId={position.signalId} />
        <ListRow
          icon="user"
          title={releaseText.title}
          subtitle={releaseText.subtitle}
          disabled={disabled}
          onPress={() => setOpenOverlay('release')}
        />
      </ListGroup>
      {openOverlay === 'raiseStop' && <RaiseStopSheet position={position} onClose={closeOverlay} />}
      <ConfirmDialog
        visible={openOverlay === 'release'}
        destructive
        title={releaseText.confirmTitle(position.symbol)}
        message={releaseText.consequence}
        confirmLabel={releaseText.title}
        loading={release.isPending}
        errorMessage={release.error ? getErrorMessage(release.error) : undefined}
        onConfirm={release.mutate}
        onCancel={closeOverlay}
      />
    </>
  );
}
