from functools import partial

import pytest
from sqlalchemy import select

from nowtleft.auth.models import EmailCode
from nowtleft.auth.tasks import delete_expired_credentials
from nowtleft.database import db
from tests.account_actions import get_field_names, get_wrong_code, request_code
from tests.clients import run_concurrently


@pytest.fixture
def code(client, mailer, vendor):
    return request_code(client, mailer, vendor.email)


@pytest.fixture
def log_in(app, vendor):
    email = vendor.email
    return lambda code: app.test_client().post("/auth/login", json={"email": email, "code": code})


def test_code_signs_in(log_in, code, vendor):
    assert log_in(code).json["vendor"]["id"] == str(vendor.id)


@pytest.mark.parametrize("template", ["{} {}", "{}-{}", " {}{}\n", "\u200b{}\u00a0{}"])
def test_code_is_accepted_as_pasted(log_in, code, template):
    assert log_in(template.format(code[:3], code[3:])).status_code == 200


def test_code_works_until_its_tenth_minute(log_in, code, clock):
    clock.advance(minutes=9, seconds=59)

    assert log_in(code).status_code == 200


def test_expired_code_fails(log_in, code, clock):
    clock.advance(minutes=10)

    assert get_field_names(log_in(code)) == {"code"}


def test_reused_code_fails(log_in, code):
    log_in(code)

    assert get_field_names(log_in(code)) == {"code"}


def test_code_succeeds_once_among_concurrent_requests(log_in, code):
    responses = run_concurrently([partial(log_in, code)] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [422] * 7


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_is_void_after_five_wrong_attempts(log_in, code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        log_in(get_wrong_code(code))

    assert log_in(code).status_code == expected_status


def test_concurrent_guesses_are_all_counted(log_in, code):
    run_concurrently([partial(log_in, get_wrong_code(code))] * 5)

    assert log_in(code).json["message"] == "Too many wrong tries. Ask for a new code."


def test_new_code_restores_the_attempts(client, mailer, vendor, log_in, code):
    for _ in range(5):
        log_in(get_wrong_code(code))

    new_code = request_code(client, mailer, vendor.email)

    assert log_in(new_code).status_code == 200


def test_code_of_another_address_fails(client, mailer, log_in):
    code = request_code(client, mailer, "other@example.com")

    assert get_field_names(log_in(code)) == {"code"}


def test_code_is_stored_hashed(code):
    assert len(db.session.scalar(select(EmailCode.code_hash))) == 64


def test_responses_do_not_reveal_whether_an_address_is_registered(client, mailer, vendor):
    def collect_responses(email):
        code_response = client.post("/auth/code", json={"email": email})
        wrong_code = get_wrong_code(request_code(client, mailer, email))
        body = {"email": email, "code": wrong_code}
        responses = [
            code_response,
            client.post("/auth/login", json=body),
            client.post("/auth/signup", json=body),
            client.post("/auth/password", json=body | {"password": "correct horse"}),
        ]
        return [(response.status_code, response.data) for response in responses]

    assert collect_responses(vendor.email) == collect_responses("unknown@example.com")


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(9, 1), (10, 0)])
def test_job_deletes_only_expired_codes(code, clock, elapsed_minutes, expected_count):
    clock.advance(minutes=elapsed_minutes)

    delete_expired_credentials()

    assert db.session.query(EmailCode).count() == expected_count
