import asyncio

import pytest

from pollpost.training.schemas import Question
from pollpost.training.scoring import calculate_score_percent
from tests.factories import create_observer, create_observer_headers
from tests.training.support import (
    build_attempt,
    build_lesson,
    build_question,
    get_lessons,
    post_attempt,
    publish_course,
)


@pytest.mark.parametrize(
    ("answer", "expected"), [(["b", "a"], 100), (["a"], 0), (["a", "b", "c"], 0), ([], 0)]
)
def test_multiple_choice_scores_only_an_exact_match(answer, expected):
    question = Question.model_validate(build_question("q", kind="multiple", correctIds=["a", "b"]))

    assert calculate_score_percent([question], {"q": answer}) == expected


def test_score_is_rounded_down():
    questions = [Question.model_validate(build_question(question_id)) for question_id in "xyz"]

    assert calculate_score_percent(questions, {"x": ["a"], "y": ["a"]}) == 66


@pytest.mark.parametrize(("correct_count", "expected"), [(3, (60, False)), (4, (80, True))])
async def test_attempt_passes_at_the_pass_mark(
    client, observer_headers, lesson, correct_count, expected
):
    attempt = build_attempt(lesson, correct_count)

    result = (await post_attempt(client, observer_headers, attempt)).json()

    assert (result["scorePercent"], result["passed"]) == expected


async def test_score_sent_by_the_phone_is_ignored(client, observer_headers, lesson):
    attempt = build_attempt(lesson, 0) | {"scorePercent": 100, "passed": True}

    assert (await post_attempt(client, observer_headers, attempt)).json()["passed"] is False


async def test_best_score_counts(client, observer_headers, lesson):
    await post_attempt(client, observer_headers, build_attempt(lesson, 4))
    await post_attempt(client, observer_headers, build_attempt(lesson, 1))

    [listed] = await get_lessons(client, observer_headers)
    assert (listed["bestScorePercent"], listed["quizPassed"]) == (80, True)


async def test_overlapping_retries_get_the_same_result(client, observer_headers, lesson):
    attempt = build_attempt(lesson, 4)

    responses = await asyncio.gather(
        *(post_attempt(client, observer_headers, attempt) for _ in range(4))
    )

    expected = {"id": attempt["id"], "scorePercent": 80, "passed": True}
    assert [response.json() for response in responses] == [expected] * 4


async def test_same_id_with_other_answers_is_a_conflict(client, observer_headers, lesson):
    attempt = build_attempt(lesson, 4)
    await post_attempt(client, observer_headers, attempt)

    response = await post_attempt(client, observer_headers, attempt | {"answers": {}})

    assert response.status_code == 409


async def test_another_observers_attempt_is_not_found(client, resources, observer_headers, lesson):
    attempt = build_attempt(lesson, 4)
    await post_attempt(client, observer_headers, attempt)
    other_headers = await create_observer_headers(resources, await create_observer(resources))

    assert (await post_attempt(client, other_headers, attempt)).status_code == 404


async def test_unknown_option_is_refused(client, observer_headers, lesson):
    attempt = build_attempt(lesson, 0) | {"answers": {"q0": ["z"]}}

    assert (await post_attempt(client, observer_headers, attempt)).status_code == 422


async def test_attempt_queued_before_a_quiz_changed_still_passes(
    client, resources, observer_headers, lesson
):
    await publish_course(resources, build_lesson(quiz={"questions": [build_question("new")]}))

    await post_attempt(client, observer_headers, build_attempt(lesson, 5))

    [listed] = await get_lessons(client, observer_headers)
    assert listed["quiz"]["id"] != lesson["quiz"]["id"]
    assert listed["quizPassed"]
