from datetime import timedelta

import pytest
from sqlalchemy import select

from pollpost.auth.models import PasswordResetToken
from pollpost.auth.password_reset import RESET_THROTTLE
from pollpost.auth.reset_texts import LOCALE_PATHS, load_texts
from pollpost.clock import get_current_time
from pollpost.jobs.registry import run_due_jobs
from pollpost.roster.models import ObserverStatus
from tests.factories import create_observer

EMAIL = "ana@example.org"
NEW_PASSWORD = "violet harbour lantern"


@pytest.fixture
def settings_overrides(mail_sink):
    return mail_sink.settings


@pytest.fixture
async def observer(resources):
    return await create_observer(resources, email=EMAIL)


@pytest.fixture
def request_reset(client, resources):
    async def request_reset(login=EMAIL, **properties):
        response = await client.post("/auth/reset", json={"login": login, **properties})
        await run_due_jobs(resources)
        return response

    return request_reset


@pytest.fixture
async def link(observer, request_reset, mail_sink):
    await request_reset()
    return mail_sink.get_last_link()


async def submit_password(client, link, password=NEW_PASSWORD, confirmation=None):
    data = {"password": password, "confirmation": confirmation or password}
    return await client.post(link, data=data)


async def test_mail_goes_to_the_address_of_the_observer_code(observer, request_reset, mail_sink):
    await request_reset(observer.observer_code)

    assert [message["To"] for message in mail_sink.messages] == [EMAIL]


@pytest.mark.parametrize(
    "columns",
    [
        {"observer_code": "OTHER222", "email": EMAIL},
        {"observer_code": "K7M2P9XA", "email": None},
        {"observer_code": "K7M2P9XA", "email": EMAIL, "status": ObserverStatus.DISABLED},
    ],
    ids=["unknown", "without e-mail", "disabled"],
)
async def test_account_that_gets_no_mail_is_accepted_all_the_same(
    resources, request_reset, mail_sink, columns
):
    await create_observer(resources, **columns)

    response = await request_reset("K7M2P9XA")

    assert (response.status_code, mail_sink.messages) == (202, [])


async def test_request_past_the_limit_is_accepted_but_sends_no_mail(
    observer, request_reset, mail_sink
):
    for _ in range(RESET_THROTTLE.max_attempt_count + 1):
        response = await request_reset()

    assert response.status_code == 202
    assert len(mail_sink.messages) == RESET_THROTTLE.max_attempt_count


async def test_mail_is_sent_after_the_smtp_server_recovers(
    observer, request_reset, mail_sink, resources, time_machine
):
    mail_sink.is_refusing = True
    await request_reset()
    mail_sink.is_refusing = False

    time_machine.move_to(get_current_time() + timedelta(seconds=10))
    await run_due_jobs(resources)

    assert len(mail_sink.messages) == 1


async def test_token_is_stored_hashed(link, session):
    assert await session.scalar(select(PasswordResetToken.token_hash)) not in link


async def test_opening_the_link_does_not_spend_it(client, link):
    await client.get(link)

    assert "Choose a new password" in (await client.get(link)).text


async def test_new_password_signs_in(client, link):
    await submit_password(client, link)

    response = await client.post("/auth/login", json={"login": EMAIL, "password": NEW_PASSWORD})

    assert response.status_code == 200


async def test_reset_ends_existing_sessions(client, link, observer_headers):
    await submit_password(client, link)

    assert (await client.get("/forms", headers=observer_headers)).status_code == 401


async def test_link_works_once(client, link):
    first = await submit_password(client, link)
    second = await submit_password(client, link)

    assert "Password changed" in first.text
    assert "This link has expired" in second.text


async def test_reset_spends_the_other_links_too(client, link, request_reset, mail_sink):
    await request_reset()

    await submit_password(client, mail_sink.get_last_link())

    assert (await client.get(link)).status_code == 410


@pytest.mark.parametrize(("age_min", "expected_status"), [(59, 200), (61, 410)])
async def test_link_lasts_60_minutes(client, link, time_machine, age_min, expected_status):
    time_machine.move_to(get_current_time() + timedelta(minutes=age_min))

    assert (await client.get(link)).status_code == expected_status


async def test_short_password_shows_the_form_with_an_error(client, link):
    assert "Use at least 10 characters." in (await submit_password(client, link, "short")).text


async def test_mismatch_shows_the_form_with_an_error(client, link):
    response = await submit_password(client, link, confirmation="something else")

    assert "The two passwords are not the same" in response.text


async def test_mail_and_page_follow_the_requested_language(
    client, observer, request_reset, mail_sink
):
    await request_reset(language="fr-CA")

    page = await client.get(mail_sink.get_last_link())

    assert mail_sink.messages[0]["Subject"] == load_texts("fr")["mail_subject"]
    assert '<html lang="fr">' in page.text


@pytest.mark.parametrize("language", LOCALE_PATHS)
def test_every_language_has_every_text(language):
    assert load_texts(language).keys() == load_texts("en").keys()


async def test_v6_html_in_a_name_stays_text_in_the_mail(resources, request_reset, mail_sink):
    await create_observer(resources, email=EMAIL, full_name="<b>Ana</b> {link}")

    await request_reset()

    [message] = mail_sink.messages
    assert message.get_content_type() == "text/plain"
    assert "Hello <b>Ana</b> {link}," in message.get_content()


async def test_v6_page_does_not_echo_its_query(client):
    parameters = {"token": "<script>", "language": '"><script>'}

    assert "<script>" not in (await client.get("/auth/reset-password", params=parameters)).text
