"""Carries out actions. Every write is committed, with its client id, before it is sent."""

from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from functools import partial

from sqlalchemy.orm import Session

from sayso.broker.client import BrokerClient
from sayso.broker.errors import (
    BrokerNotFoundError,
    BrokerNotSentError,
    BrokerRefusedError,
    BrokerUnauthorizedError,
    RefusalReason,
)
from sayso.broker.types import BrokerOrder
from sayso.core.clock import Clock
from sayso.trading.announcements import announce_position_update
from sayso.trading.enums import OrderRole, OrderStatus
from sayso.trading.models import Order
from sayso.trading.orders import acknowledge_order, add_order
from sayso.trading.positions import set_close_request
from sayso.trading.reconciliation import actions
from sayso.trading.reconciliation.fill_recording import record_outside_sale
from sayso.trading.reconciliation.order_recording import record_order_end
from sayso.trading.reconciliation.protection_recording import (
    drop_stop_change,
    set_alert,
    update_protection_state,
)
from sayso.trading.reconciliation.split_recording import mark_obsolete_stops, record_split
from sayso.trading.reconciliation.trade import Trade


@dataclass(frozen=True)
class ActionExecutor:
    """Raises `BrokerError` for any failure but a refusal, which it records on the order."""

    session: Session
    client: BrokerClient
    clock: Clock
    trade: Trade

    def execute_action(self, action: actions.Action) -> None:
        session, now = self.session, self.clock.get_time()
        match action:
            case actions.CancelOrder(order):
                self._cancel_order(order)
            case actions.SubmitStop(position, qty, stop_price):
                stop = add_order(session, position, OrderRole.STANDALONE_STOP, qty, stop_price, now)
                self._submit_order(stop, self._send_sell)
            case actions.ReplaceStop(old_stop, stop_price):
                role, qty = OrderRole.REPLACEMENT_STOP, old_stop.qty
                stop = add_order(session, old_stop, role, qty, stop_price, now)
                self._submit_order(stop, partial(self._send_replacement, old_stop))
            case actions.SubmitMarketSell(position, qty):
                sell = add_order(session, position, OrderRole.MARKET_SELL, qty, None, now)
                sell.exit_reason = position.close_reason
                self._submit_order(sell, self._send_sell)
            case actions.ResendOrder(order):
                self._resend_order(order)
            case actions.RequestClose(position, reason):
                set_close_request(position, reason, now)
                announce_position_update(session, position, now)
            case actions.RecordSplit(position, split):
                record_split(session, position, split, now)
                mark_obsolete_stops(self.trade, position)
            case actions.RecordOutsideSale(position, sale):
                record_outside_sale(session, position, sale, now)
            case actions.DropStopChange(position, message):
                drop_stop_change(session, position, message, now)
            case actions.SetAlert(position, alert):
                set_alert(session, position, alert, now)
        self._commit_trade()

    def _cancel_order(self, order: Order) -> None:
        assert order.broker_order_id
        order.cancel_requested_at = self.clock.get_time()
        self._commit_trade()
        try:
            # After a refusal, the next read shows what became of the order.
            with suppress(BrokerRefusedError, BrokerNotFoundError):
                self.client.cancel_order(order.broker_order_id)
        except (BrokerNotSentError, BrokerUnauthorizedError):
            order.cancel_requested_at = None
            self._commit_trade()
            raise

    def _submit_order(self, order: Order, send_order: Callable[[Order], BrokerOrder]) -> None:
        self.trade.sells.append(order)
        self._commit_trade()
        try:
            acknowledge_order(self.session, order, send_order(order))
        except BrokerRefusedError as error:
            self._record_refusal(order, error.reason)
        except BrokerNotFoundError:
            self._record_refusal(order, RefusalReason.OTHER)
        except (BrokerNotSentError, BrokerUnauthorizedError):
            self.trade.sells.remove(order)
            self.session.delete(order)
            self._commit_trade()
            raise

    def _resend_order(self, order: Order) -> None:
        missing_since, order.missing_since = order.missing_since, None
        order.resent_at = self.clock.get_time()
        self._commit_trade()
        try:
            acknowledge_order(self.session, order, self._send_sell(order))
        except BrokerRefusedError as error:
            # No refusal rules out that the first attempt arrives, so the outcome stays unknown.
            if error.reason is not RefusalReason.DUPLICATE_CLIENT_ORDER_ID:
                order.missing_since = missing_since

    def _record_refusal(self, order: Order, reason: RefusalReason) -> None:
        # A duplicate means that the order exists, and the next lookup finds it.
        if reason is not RefusalReason.DUPLICATE_CLIENT_ORDER_ID:
            order.refusal_reason = reason
            now = self.clock.get_time()
            record_order_end(self.session, self.trade, order, OrderStatus.REJECTED, now)

    def _send_sell(self, order: Order) -> BrokerOrder:
        if order.stop_price is None:
            return self.client.submit_market_sell(
                symbol=order.symbol, qty=order.qty, client_order_id=order.client_order_id
            )
        return self.client.submit_stop(
            symbol=order.symbol,
            qty=order.qty,
            stop_price=order.stop_price,
            client_order_id=order.client_order_id,
        )

    def _send_replacement(self, old_stop: Order, order: Order) -> BrokerOrder:
        assert old_stop.broker_order_id
        assert order.stop_price
        return self.client.replace_stop(
            old_stop.broker_order_id,
            stop_price=order.stop_price,
            client_order_id=order.client_order_id,
        )

    def _commit_trade(self) -> None:
        update_protection_state(self.session, self.trade, self.clock.get_time())
        self.session.commit()
