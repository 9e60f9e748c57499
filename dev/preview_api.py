"""The API with CORS, which the browser preview needs and a phone does not."""

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from pollpost.main import create_app


def allow_preview_origin(app: FastAPI) -> ASGIApp:
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )


def create_preview_app() -> ASGIApp:
    return allow_preview_origin(create_app())
