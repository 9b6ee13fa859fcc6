import json

import pytest

from sayso.engine import load_model
from sayso.training.train import train_and_save_model
from tests.factories.training import create_random_walk_history


@pytest.fixture(scope="module")
def model_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("model")
    history = create_random_walk_history(symbol_count=30, session_count=165)
    train_and_save_model([history], directory, null_run_count=1)
    return directory


@pytest.fixture(scope="module")
def training_metadata(model_directory):
    return json.loads((model_directory / "metadata.json").read_text())["training"]


def test_model_is_trained_through_the_last_session_with_an_outcome(model_directory):
    assert load_model(model_directory).trained_through.isoformat() == "2027-08-16"


def test_walk_forward_finds_no_skill_in_a_random_walk(training_metadata):
    assert training_metadata["walk_forward"]["auc"] == pytest.approx(0.5, abs=0.1)


def test_null_control_is_recorded_with_the_model(training_metadata):
    assert [set(run) for run in training_metadata["null_controls"]] == [{"auc", "excess_r"}]
