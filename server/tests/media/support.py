from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "teal")).save(output, image_format, **options)
    return output.getvalue()


def post_file(family_client, content, key=None, family_id=None):
    body = {
        "key": key or str(uuid4()),
        "family_id": family_id or family_client.member.family_id,
        "file": SimpleUploadedFile("photo.jpg", content, "image/jpeg"),
    }
    return family_client.post("/api/v1/media", body, format="multipart")


def upload_image(family_client, content=None):
    """Upload an image, assert success, and return its media key."""
    response = post_file(family_client, content or encode_image())
    assert response.status_code == 201, response.content
    return response.json()["key"]


def get_media(client, key, **query):
    return client.get(f"/api/v1/media/{key}", query, HTTP_ACCEPT="image/*")


def download_image(client, key, **query):
    response = get_media(client, key, **query)
    assert response.status_code == 200, response.content
    return Image.open(BytesIO(response.content))
