"""The rules that the app also applies offline."""

from collections.abc import Mapping, Sequence

from pollpost.training.schemas import Question

VIEWED_PERCENT = 90


def is_lesson_viewed(position_sec: int, duration_sec: int) -> bool:
    return position_sec * 100 >= duration_sec * VIEWED_PERCENT


def calculate_score_percent(
    questions: Sequence[Question], answers: Mapping[str, Sequence[str]]
) -> int:
    """A question scores only if its answer is exactly the correct options."""
    correct_count = sum(
        set(answers.get(question.id, [])) == set(question.correct_ids) for question in questions
    )
    return correct_count * 100 // len(questions)
