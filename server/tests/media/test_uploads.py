from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageCms

from porchlight.media.models import StoredImage
from porchlight.media.serializers import MAX_FILE_BYTES
from tests.media.support import download_image, encode_image, post_file, upload_image
from tests.support.clients import FamilyClient
from tests.support.families import create_family
from tests.support.threads import run_concurrently


def encode_rotated_photo():
    """400×300 with a red left half, which orientation 6 turns into the top half."""
    image = Image.new("RGB", (400, 300), "blue")
    image.paste("red", (0, 0, 200, 300))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (43.0, 51.0, 22.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return encode_image(image, exif=exif, comment="Home", xmp=b"<x>Home</x>", icc_profile=profile)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_exif_orientation_is_applied(parent_client, size):
    key = upload_image(parent_client, encode_rotated_photo())

    image = download_image(parent_client, key, size=size)

    assert image.size == (300, 400)
    assert image.getpixel((250, 50)) == pytest.approx((255, 0, 0), abs=5)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_metadata_is_stripped(parent_client, size):
    key = upload_image(parent_client, encode_rotated_photo())

    image = download_image(parent_client, key, size=size)

    assert [name for name in image.info if not name.startswith("jfif")] == []


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_accepted_format_is_served_as_jpeg(parent_client, image_format):
    key = upload_image(parent_client, encode_image(image_format=image_format))

    image = download_image(parent_client, key)

    assert (image.format, image.size) == ("JPEG", (40, 30))
    assert image.getpixel((20, 15)) == pytest.approx((0, 128, 128), abs=8)


@pytest.mark.parametrize(("size", "expected"), [("full", (2048, 1536)), ("thumbnail", (640, 480))])
def test_large_photo_is_downsized(parent_client, size, expected):
    key = upload_image(parent_client, encode_image(Image.new("RGB", (4000, 3000))))

    assert download_image(parent_client, key, size=size).size == expected


def test_transparency_becomes_white(parent_client):
    key = upload_image(parent_client, encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert download_image(parent_client, key).getpixel((4, 4)) == (255, 255, 255)


def test_damaged_color_profile_is_ignored(parent_client):
    key = upload_image(parent_client, encode_image(icc_profile=b"not a profile"))

    assert download_image(parent_client, key).size == (40, 30)


INVALID_FILES = {
    "empty": b"",
    "text": b"milk, eggs",
    "svg": b'<svg xmlns="http://www.w3.org/2000/svg"/>',
    "gif": encode_image(image_format="GIF"),
    "truncated_jpeg": encode_image(Image.effect_noise((200, 200), 50))[:2000],
    "truncated_png": encode_image(Image.effect_noise((200, 200), 50), "PNG")[:2000],
    "truncated_heic": encode_image(Image.effect_noise((200, 200), 50), "HEIF")[:2000],
}


@pytest.mark.parametrize("name", INVALID_FILES)
def test_file_that_is_not_an_accepted_image_is_refused(parent_client, name):
    response = post_file(parent_client, INVALID_FILES[name])

    assert (response.status_code, response.json()["code"]) == (400, "invalid_image")
    assert not StoredImage.objects.exists()


def test_file_over_20_mb_is_refused(parent_client):
    response = post_file(parent_client, encode_image().ljust(MAX_FILE_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge", [10_001, 15_000])
def test_image_over_100_megapixels_is_refused_from_its_header(parent_client, edge):
    header = encode_image(Image.new("1", (edge, edge)), "PNG")[:200]

    response = post_file(parent_client, header)

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


def test_repeated_upload_succeeds_and_keeps_the_first_image(parent_client):
    key = upload_image(parent_client)

    response = post_file(parent_client, encode_image(Image.new("RGB", (5, 5))), key)

    assert (response.status_code, response.json()) == (201, {"key": key})
    assert download_image(parent_client, key).size == (40, 30)


def test_another_members_key_is_refused_and_their_image_stays(parent_client, child_client):
    key = upload_image(parent_client)

    response = post_file(child_client, encode_image(Image.new("RGB", (5, 5))), key)

    assert response.status_code == 409
    assert download_image(parent_client, key).size == (40, 30)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_uploads_under_one_key_store_one_image(parent_client, child_client, settings):
    key = str(uuid4())

    responses = run_concurrently(
        lambda: post_file(parent_client, encode_image(), key),
        lambda: post_file(child_client, encode_image(), key),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert len(list(settings.MEDIA_ROOT.rglob("*.jpg"))) == 2


def test_upload_to_another_family_is_refused(demo):
    outsider = FamilyClient(create_family(with_records=False).parent)

    assert post_file(outsider, encode_image(), family_id=demo.family.id).status_code == 404
