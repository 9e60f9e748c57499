import json
from pathlib import Path

import pytest

from pollpost.reports.definition import FormDefinition
from pollpost.reports.validation import find_failed_sum_checks, validate_values

CASES = json.loads((Path(__file__).parents[1] / "data/validation-cases.json").read_text())
VALID_CASES = [case for case in CASES if not case["expectedErrors"]]


def get_case_name(case):
    return case["name"]


def build_definition(case):
    return FormDefinition(fields=case["fields"], sum_checks=case["sumChecks"])


@pytest.mark.parametrize("case", CASES, ids=get_case_name)
def test_errors_match_the_shared_case(case):
    assert validate_values(build_definition(case), case["values"]).errors == case["expectedErrors"]


@pytest.mark.parametrize("case", VALID_CASES, ids=get_case_name)
def test_answers_match_the_shared_case(case):
    result = validate_values(build_definition(case), case["values"])

    assert result.answers == case["expectedAnswers"]


@pytest.mark.parametrize("case", VALID_CASES, ids=get_case_name)
def test_failed_sum_checks_match_the_shared_case(case):
    failed_checks = find_failed_sum_checks(build_definition(case), case["expectedAnswers"])

    assert [check.message for check in failed_checks] == case["expectedFailedChecks"]


@pytest.mark.parametrize(
    ("field", "value", "expected_error"),
    [
        ({"kind": "number"}, True, "not_integer"),
        ({"kind": "number"}, "12", "not_integer"),
        ({"kind": "bool"}, 1, "invalid"),
        ({"kind": "text"}, 12, "invalid"),
        ({"kind": "choice", "options": ["Red"]}, ["Red"], "invalid"),
        ({"kind": "multi_choice", "options": ["Red"]}, "Red", "invalid"),
        ({"kind": "multi_choice", "options": ["Red"]}, ["Red", "Red"], "invalid"),
        ({"kind": "photo"}, ["photo.jpg"], "invalid"),
    ],
)
def test_value_that_the_app_cannot_produce_is_refused(field, value, expected_error):
    definition = FormDefinition(fields=[{"id": "a", "label": "A", **field}])

    assert validate_values(definition, {"a": value}).errors == {"a": expected_error}


def test_value_of_an_unknown_field_is_refused():
    definition = FormDefinition(fields=[{"id": "a", "label": "A", "kind": "text"}])

    assert validate_values(definition, {"b": 1}).errors == {"b": "unknown_field"}
