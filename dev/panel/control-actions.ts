import type { DevState } from './use-dev-state';

export type ControlAction = { label: string; path: string; body: object };

type ActionGroup = { title: string; actions: ControlAction[] };

function createAction(label: string, path: string, body = {}): ControlAction {
  return { label, path: `/dev/${path}`, body };
}

export function listActionGroups({ market, fillsOnDemand, heldSymbols }: DevState): ActionGroup[] {
  return [
    {
      title: 'Market',
      actions: [
        market === 'replay'
          ? createAction('To the next candidate', 'clock/advance', { step: 'next_candidate' })
          : createAction('Script a breakout', 'market/breakout'),
        createAction('+1 minute and scan', 'clock/advance', { step: 'one_minute' }),
        createAction('+6 minutes', 'clock/advance', { step: 'six_minutes' }),
        createAction('To the close', 'clock/advance', { step: 'close' }),
        createAction('To the next open', 'clock/advance', { step: 'next_open' }),
      ],
    },
    {
      title: 'Brokerage',
      actions: [
        ...(fillsOnDemand ? [createAction('Fill open orders', 'broker/fill')] : []),
        createAction('Reject next order', 'broker/reject-next-order'),
        createAction('Time out next order', 'broker/time-out-next-order'),
        createAction('Start outage', 'broker/outage', { isDown: true }),
        createAction('End outage', 'broker/outage', { isDown: false }),
        createAction('Expire tokens', 'broker/expire-token'),
      ],
    },
    ...heldSymbols.map((symbol) => ({
      title: symbol,
      actions: [
        createAction('Price +2%', 'market/price', { symbol, changePercent: 2 }),
        createAction('Price −2%', 'market/price', { symbol, changePercent: -2 }),
        createAction('Fire stop', 'broker/fire-stop', { symbol }),
        createAction('Cancel stop', 'broker/cancel-stop', { symbol }),
      ],
    })),
  ];
}
