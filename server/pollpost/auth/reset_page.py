"""The page that a reset link opens. It needs no JavaScript and loads nothing else."""

import base64
from functools import cache
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Literal

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined
from pydantic import Field

from pollpost.auth.password_reset import RESET_PAGE_PATH, complete_reset, is_reset_token_valid
from pollpost.auth.reset_texts import DEFAULT_LANGUAGE, load_texts, select_language
from pollpost.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from pollpost.dependencies import AppResources
from pollpost.schemas import ApiModel

router = APIRouter(default_response_class=HTMLResponse)

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
PAGE_HEADERS = {
    # The address holds the token.
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
}

_environment = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY), autoescape=True, undefined=StrictUndefined
)


class NewPasswordForm(ApiModel):
    password: str = Field(default="", max_length=MAX_PASSWORD_LENGTH, repr=False)
    confirmation: str = Field(default="", max_length=MAX_PASSWORD_LENGTH, repr=False)


@cache
def encode_font(file_name: str) -> str:
    return base64.b64encode((TEMPLATE_DIRECTORY / "fonts" / file_name).read_bytes()).decode()


def render_page(
    state: Literal["form", "expired", "done"],
    language_tag: str,
    error: Literal["too_short", "mismatch"] | None = None,
) -> HTMLResponse:
    language = select_language(language_tag)
    content = _environment.get_template("reset_page.html").render(
        state=state,
        error=error,
        language=language,
        texts=load_texts(language),
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
        encode_font=encode_font,
    )
    if state == "expired":
        return HTMLResponse(content, HTTPStatus.GONE, PAGE_HEADERS)
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY if error else HTTPStatus.OK
    return HTMLResponse(content, status_code, PAGE_HEADERS)


@router.get(RESET_PAGE_PATH)
async def show_reset_page(
    resources: AppResources, token: str = "", language: str = DEFAULT_LANGUAGE
) -> HTMLResponse:
    """Does not spend the token, because mail scanners open links."""
    is_valid = await is_reset_token_valid(resources, token)
    return render_page("form" if is_valid else "expired", language)


@router.post(RESET_PAGE_PATH)
async def submit_reset_page(
    resources: AppResources,
    form: Annotated[NewPasswordForm, Form()],
    token: str = "",
    language: str = DEFAULT_LANGUAGE,
) -> HTMLResponse:
    if not await is_reset_token_valid(resources, token):
        return render_page("expired", language)
    if len(form.password) < MIN_PASSWORD_LENGTH:
        return render_page("form", language, "too_short")
    if form.password != form.confirmation:
        return render_page("form", language, "mismatch")
    is_complete = await complete_reset(resources, token, form.password)
    return render_page("done" if is_complete else "expired", language)
