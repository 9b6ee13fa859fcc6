export function createEvent(overrides = {}) {
  return {
    id: 1,
    type: 'signal',
    kind: 'proposed',
    mode: 'paper',
    refId: 'signal-1',
    summary: 'Proposed AMD',
    detail: 'Gap up',
    symbol: 'AMD',
    realizedPl: null,
    at: '2027-01-12T14:51:00Z',
    ...overrides,
  };
}

export function createEventPage(events = [createEvent()], nextCursor = null) {
  return { events, nextCursor };
}

export function createEventDetail() {
  const exitEvent = createEvent({
    id: 2,
    type: 'exit',
    kind: 'sold',
    summary: 'Sold 15 AMD at $154.70',
    detail: 'Stop triggered',
    realizedPl: '-115.50',
  });
  return {
    event: exitEvent,
    timeline: [createEvent(), exitEvent],
    positionId: 'position-1',
    realizedPl: '-115.50',
    signal: {
      id: 'signal-1',
      symbol: 'AMD',
      companyName: 'AMD',
      setupName: 'Gap up',
      entryPrice: '162.40',
      stopPrice: '154.70',
      confidence: 0.54,
      reasoning: 'AMD broke above its opening range.',
    },
  };
}
