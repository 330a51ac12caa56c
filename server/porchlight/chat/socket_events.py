import socketio


def register_chat_events(server: socketio.AsyncServer) -> None:
    """Attach the chat event handlers to server."""
