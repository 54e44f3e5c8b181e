"""The event socket. The client's first message carries its token, so no URL or log holds it."""

import asyncio
import logging
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from mateada.auth.sessions import authenticate_token, decode_session_id
from mateada.core.database_errors import DATABASE_ERRORS
from mateada.core.dependencies import AppSettings, CurrentTime
from mateada.core.error_log import describe_root_cause
from mateada.core.errors import UnauthorizedError
from mateada.core.schemas import Schema
from mateada.realtime.dispatcher import EventDispatcher
from mateada.realtime.registry import CloseCode, SendQueue

HANDSHAKE_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)
router = APIRouter()


class Handshake(Schema):
    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket, settings: AppSettings, now: CurrentTime) -> None:
    dispatcher: EventDispatcher = websocket.app.state.dispatcher
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
                token = await receive_token(websocket)
                await dispatcher.listener.is_listening.wait()
            # Registering first catches a revocation that commits during authentication.
            session_id = decode_session_id(token, settings)
            with dispatcher.registry.register_socket(session_id) as send_queue:
                async with websocket.app.state.session_factory.begin() as db_session:
                    await authenticate_token(db_session, token=token, settings=settings, now=now)
                await websocket.send_json({"type": "connected"})
                await forward_until_disconnect(websocket, send_queue)
        except (TimeoutError, ValidationError):
            await websocket.close(CloseCode.INVALID_HANDSHAKE)
        except UnauthorizedError:
            await websocket.close(CloseCode.UNAUTHORIZED)
        except DATABASE_ERRORS as error:
            logger.error("Socket authentication failed: %s", describe_root_cause(error))
            await websocket.close(CloseCode.STREAM_INTERRUPTED)


async def receive_token(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return Handshake.model_validate_json(message.get("text") or "").token


async def forward_until_disconnect(websocket: WebSocket, send_queue: SendQueue) -> None:
    async with asyncio.TaskGroup() as task_group:
        send_task = task_group.create_task(send_messages(websocket, send_queue))
        while (await websocket.receive())["type"] != "websocket.disconnect":
            continue
        send_task.cancel()


async def send_messages(websocket: WebSocket, send_queue: SendQueue) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(message := await send_queue.get(), str):
            await websocket.send_text(message)
        await websocket.close(message)
