"""SOAK_SEQUENCE_COUNT sets the total number of sequences; the seeds can run in parallel."""

import math
import os

import pytest
from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.order_safety.machine import OrderSafetyMachine

SEEDS = (1, 2, 3, 4)
SEQUENCE_COUNT = int(os.environ.get("SOAK_SEQUENCE_COUNT", "40"))

MACHINE_SETTINGS = settings(
    max_examples=math.ceil(SEQUENCE_COUNT / len(SEEDS)),
    stateful_step_count=8,
    deadline=None,
    database=None,
    phases=(Phase.generate, Phase.shrink),
    report_multiple_bugs=False,
    suppress_health_check=list(HealthCheck),
)


@pytest.mark.parametrize("random_seed", SEEDS)
def test_invariants_hold_after_any_sequence_of_faults(runtime, random_seed):
    @seed(random_seed)
    def create_machine():
        return OrderSafetyMachine(runtime)

    run_state_machine_as_test(create_machine, settings=MACHINE_SETTINGS)
