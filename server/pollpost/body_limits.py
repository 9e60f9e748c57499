"""Request body limits. A route raises its own with `@router.post(..., max_body_size=...)`."""

from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pollpost.error_handlers import create_error_response

MEBIBYTE = 1024 * 1024
DEFAULT_MAX_BODY_SIZE = MEBIBYTE
UPLOAD_MEMORY_SIZE = 64 * 1024


class BodyLimitResponseMiddleware:
    """Replaces Starlette's plain-text 413, which the app would take for a network failure."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_replaced:
                return
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                detail = "The request body exceeds the size limit of this endpoint"
                await create_error_response(413, "body_too_large", detail)(scope, receive, send)
            else:
                await send(message)

        await self.app(scope, receive, send_or_replace)
