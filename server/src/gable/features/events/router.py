from collections.abc import Awaitable, Callable
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from gable.authorization.caller import Caller
from gable.authorization.dependencies import SESSION_COOKIE_NAME
from gable.authorization.tokens import authenticate_token
from gable.change_tracking.live_updates import UpdateTopic
from gable.core.dependencies import AppSessionFactory, AppSettings
from gable.core.errors import UnauthenticatedError
from gable.core.settings import Settings
from gable.features.events.broker import Subscription, UpdateBroker
from gable.features.events.schemas import CONNECTED_TOPIC, LiveUpdate
from gable.schemas.errors import ErrorResponse

TOKEN_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401
TOKEN_TIMEOUT_CLOSE_CODE = 4408

router = APIRouter(tags=["events"])

# OpenAPI cannot describe a WebSocket, so a webhook entry gives the app its message type.
message_documentation = APIRouter(responses={"4XX": {"model": ErrorResponse}})


@message_documentation.post("events", operation_id="receive_live_update")
def receive_live_update(body: LiveUpdate) -> None:
    """A message that the server sends on the `/events` WebSocket."""


async def receive_token(websocket: WebSocket, settings: Settings) -> str:
    """Return the cookie's token for Gable's own origin, and the first message for any other."""
    cookie_token = websocket.cookies.get(SESSION_COOKIE_NAME)
    if cookie_token and websocket.headers.get("origin") == settings.public_origin:
        return cookie_token
    with anyio.fail_after(TOKEN_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def send_updates(
    websocket: WebSocket, subscription: Subscription, authenticate: Callable[[], Awaitable[Caller]]
) -> None:
    while True:
        topics = await subscription.take_topics()
        if topics & {CONNECTED_TOPIC, UpdateTopic.USERS}:
            # The caller may have signed out, been deactivated or been given another role.
            subscription.caller = await authenticate()
        for topic in sorted(topics):
            await websocket.send_text(LiveUpdate(topic=topic).model_dump_json())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def close_socket(websocket: WebSocket, close_code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(close_code)


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, settings: AppSettings, session_factory: AppSessionFactory
) -> None:
    async def authenticate_socket() -> Caller:
        # Cancelling a query in progress would discard its pooled connection.
        with anyio.CancelScope(shield=True):
            async with session_factory.begin() as session:
                caller = await authenticate_token(session, token=token, settings=settings)
        return caller

    broker: UpdateBroker = websocket.app.state.update_broker
    await websocket.accept()
    try:
        token = await receive_token(websocket, settings)
        with broker.subscribe_caller(await authenticate_socket()) as subscription:
            async with anyio.create_task_group() as task_group:
                task_group.start_soon(send_updates, websocket, subscription, authenticate_socket)
                await wait_for_disconnect(websocket)
                task_group.cancel_scope.cancel()
    except* WebSocketDisconnect:
        pass
    except* UnauthenticatedError:
        await close_socket(websocket, UNAUTHENTICATED_CLOSE_CODE)
    except* TimeoutError:
        await close_socket(websocket, TOKEN_TIMEOUT_CLOSE_CODE)
