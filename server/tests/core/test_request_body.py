import asyncio

import httpx

from porchlight.core.request_body import MAX_JSON_BYTES, BufferedBodyMiddleware


async def echo_content_length(scope, receive, send):
    await send({"type": "http.response.start", "status": 200, "headers": []})
    await send({"type": "http.response.body", "body": dict(scope["headers"])[b"content-length"]})


def post_chunks(chunks, **headers):
    async def iterate_chunks():
        for chunk in chunks:
            yield chunk

    async def send_request():
        transport = httpx.ASGITransport(BufferedBodyMiddleware(echo_content_length))
        async with httpx.AsyncClient(transport=transport) as client:
            return await client.post(
                "http://testserver/", content=iterate_chunks(), headers=headers
            )

    return asyncio.run(send_request())


def test_chunked_body_gets_a_content_length():
    assert post_chunks([b"abc", b"de"]).text == "5"


def test_oversized_body_is_refused_in_the_users_language():
    response = post_chunks([b"x" * MAX_JSON_BYTES, b"x"], **{"Accept-Language": "de"})

    assert response.status_code == 413
    assert response.json()["message"].startswith("Das ist zu groß")
