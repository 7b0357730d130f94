import pytest
from click.testing import CliRunner

from app.cli import cli
from tests.support.factories import build_reading
from tests.support.requests import get_error


@pytest.fixture
def old_epoch(device):
    epoch = device.pull_page()["epoch"]
    CliRunner().invoke(cli, ["change-epoch"], catch_exceptions=False)
    return epoch


def test_pull_accepts_epoch_from_push(device):
    epoch = device.send_push({"epoch": None, "records": []}).json()["epoch"]

    assert device.send_pull(epoch=epoch).status_code == 200


def test_pull_rejects_old_epoch(device, old_epoch):
    assert get_error(device.send_pull(epoch=old_epoch)) == (409, "epoch_mismatch")


def test_push_with_old_epoch_stores_nothing(device, old_epoch):
    response = device.send_push({"epoch": old_epoch, "records": [build_reading()]})

    assert get_error(response) == (409, "epoch_mismatch")
    assert device.pull_records() == []
