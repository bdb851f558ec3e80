"""Accepts a gzipped request body."""

import zlib
from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Any

from fastapi import HTTPException, Request, Response
from fastapi.routing import APIRoute
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY

GZIP_MAGIC_NUMBER = b"\x1f\x8b"


class GzipRequest(Request):
    async def body(self) -> bytes:
        body = await super().body()
        # React Native on Android removes Content-Encoding from a request with a binary body.
        if not body.startswith(GZIP_MAGIC_NUMBER):
            return body

        # The route's max_body_size also limits the decompressed body.
        max_byte_count: int = self.scope[MAX_BODY_SIZE_SCOPE_KEY]
        content = zlib.decompressobj(wbits=31).decompress(body, max_byte_count + 1)
        if len(content) > max_byte_count:
            raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
        return content


class GzipRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_gzip_request(request: Request) -> Response:
            return await handle_request(GzipRequest(request.scope, request.receive))

        return handle_gzip_request
