from sayso.broker.account_refresh import schedule_account_refreshes


def test_idle_account_learns_of_outside_activity(
    runtime, session, clock, task_queue, fake_broker, connection, broker_account
):
    fake_broker.add_position(broker_account, "TSLA", -5)
    fake_broker.submit_outside_order(broker_account, "MSFT", "buy", 10, limit_price=90)
    clock.advance_time(minutes=15)

    schedule_account_refreshes(runtime)
    task_queue.run_tasks(runtime)

    session.refresh(connection)
    assert (connection.occupied_symbols, connection.buying_power) == (["MSFT", "TSLA"], 99_100)


def test_second_sweep_does_not_enqueue_account_again(runtime, clock, task_queue, connection):
    clock.advance_time(minutes=15)

    schedule_account_refreshes(runtime)
    schedule_account_refreshes(runtime)

    assert len(task_queue.calls) == 1


def test_reachable_account_is_not_read_after_hours(runtime, clock, task_queue, connection):
    clock.advance_time(hours=8)

    schedule_account_refreshes(runtime)

    assert task_queue.calls == []


def test_unreachable_account_recovers_after_hours(runtime, session, clock, task_queue, connection):
    connection.is_reachable = False
    session.commit()
    clock.advance_time(hours=8)

    schedule_account_refreshes(runtime)
    task_queue.run_tasks(runtime)

    session.refresh(connection)
    assert connection.is_reachable
