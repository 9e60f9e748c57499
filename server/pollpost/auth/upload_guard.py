import re

from fastapi import Request
from fastapi.security.utils import get_authorization_scheme_param
from starlette.types import ASGIApp, Receive, Scope, Send

from pollpost.auth.tokens import decode_session_token
from pollpost.dependencies import get_resources
from pollpost.error_handlers import handle_domain_error
from pollpost.errors import UnauthorizedError

_UPLOAD_PATH = re.compile(r"/(reports/[^/]+/photos|sos/[^/]+/clips)$")


class UploadTokenMiddleware:
    """Refuses an upload without a signed token before its body is read.

    FastAPI receives a multipart body in full before it runs the authentication dependency, which
    would let anyone fill the temporary directory.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") == "POST" and _UPLOAD_PATH.search(scope["path"]):
            request = Request(scope)
            _, token = get_authorization_scheme_param(request.headers.get("Authorization"))
            try:
                decode_session_token((await get_resources(request)).settings, token)
            except UnauthorizedError as error:
                response = await handle_domain_error(request, error)
                await response(scope, receive, send)
                return
        await self.app(scope, receive, send)
