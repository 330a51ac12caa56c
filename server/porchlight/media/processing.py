"""Turns an uploaded file into two upright sRGB JPEGs without metadata."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from threading import BoundedSemaphore
from typing import IO

from django.utils.translation import gettext_lazy as _
from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from porchlight.core.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PIXEL_COUNT = 100_000_000
MAX_FULL_EDGE = 2048
MAX_THUMBNAIL_EDGE = 640
JPEG_QUALITY = 82

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT

# A decoded image takes four bytes per pixel, so this bounds the memory of a process.
_decoder_slots = BoundedSemaphore(2)


class InvalidImageError(ApiError):
    code = "invalid_image"
    message = _("This file isn’t a photo we can read. Choose a JPEG, PNG, WebP or HEIC.")


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "image_too_large"
    message = _("This photo is too large. Photos can be up to 20 MB and 100 megapixels.")


@dataclass(frozen=True)
class ProcessedImage:
    full_jpeg: bytes
    thumbnail_jpeg: bytes


def process_image(file: IO[bytes]) -> ProcessedImage:
    with _decoder_slots:
        try:
            image = decode_image(file)
        except Image.DecompressionBombError as error:
            raise ImageTooLargeError() from error
        # Pillow's decoders and libheif report damaged data with all of these.
        except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
            raise InvalidImageError() from error
    full_jpeg = encode_jpeg(image)
    image.thumbnail((MAX_THUMBNAIL_EDGE, MAX_THUMBNAIL_EDGE))
    return ProcessedImage(full_jpeg, encode_jpeg(image))


def decode_image(file: IO[bytes]) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        # Only the header has been read so far.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError()
        # A gap of 1 lets the JPEG decoder skip all resolution that the result does not need.
        source.thumbnail((MAX_FULL_EDGE, MAX_FULL_EDGE), reducing_gap=1)
        ImageOps.exif_transpose(source, in_place=True)
        pixels = convert_to_srgb(source).convert("RGBA")
    # A new image inherits no EXIF, XMP, comment or profile.
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Phones shoot in Display P3, which looks dull once its profile is dropped."""
    if profile := image.info.get("icc_profile"):
        # An unusable profile is no reason to refuse the photo.
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(image, BytesIO(profile), srgb, inPlace=True)
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
