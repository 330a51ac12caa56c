"""Demo pictures: a house in the hills, at different times of day."""

import math
from dataclasses import dataclass
from functools import cache
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, ImageDraw, ImageOps

from porchlight.families.models import Member
from porchlight.media.processing import ProcessedImage, encode_jpeg, process_image
from porchlight.media.services import store_image
from porchlight.sync.writes import FamilyWrite

WIDTH, HEIGHT = 1600, 1200


@dataclass(frozen=True)
class Palette:
    sky_top: str
    sky_bottom: str
    sun: str
    hills: tuple[str, str, str]
    trees: str


PALETTES = [
    Palette("#6EC1F0", "#E4F6FF", "#FFE27A", ("#A9DBA4", "#74C287", "#47A072"), "#2B7A5B"),
    Palette("#7A6BD0", "#FFC59B", "#FFF1C4", ("#C785A8", "#8E5F9E", "#584380"), "#37295C"),
    Palette("#8FD3DA", "#FFF3D6", "#FFFFFF", ("#F5CE7E", "#EBA453", "#CF7440"), "#8F4430"),
    Palette("#16204F", "#5470B5", "#FFF6D9", ("#3D5899", "#2C427C", "#1D2D5C"), "#111C40"),
]


def get_hill_y(x: float, hill_index: int, variant: int) -> float:
    return 640 + 170 * hill_index + 70 * math.sin(x / 330 + 2.1 * hill_index + variant)


def draw_house(draw: ImageDraw.ImageDraw, x: float, y: float) -> None:
    draw.rectangle((x + 70, y - 330, x + 110, y - 220), fill="#A8433F")
    draw.rectangle((x - 140, y - 190, x + 140, y + 40), fill="#FFF8EC")
    draw.polygon([(x - 180, y - 185), (x, y - 345), (x + 180, y - 185)], fill="#D9594C")
    draw.rounded_rectangle((x - 95, y - 110, x - 20, y + 40), 10, fill="#3E6C9B")
    draw.rounded_rectangle((x + 25, y - 125, x + 100, y - 50), 10, fill="#FFC94D")


def draw_tree(draw: ImageDraw.ImageDraw, x: float, y: float, color: str) -> None:
    draw.rectangle((x - 9, y - 60, x + 9, y + 20), fill=color)
    draw.polygon([(x - 75, y - 40), (x, y - 200), (x + 75, y - 40)], fill=color)
    draw.polygon([(x - 55, y - 125), (x, y - 270), (x + 55, y - 125)], fill=color)


@cache
def draw_landscape(variant: int) -> ProcessedImage:
    palette = PALETTES[variant % len(PALETTES)]
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    image = ImageOps.colorize(gradient, palette.sky_top, palette.sky_bottom, whitepoint=150)
    draw = ImageDraw.Draw(image)
    draw.circle((1200 - 260 * (variant % 4), 270), 110, fill=palette.sun)
    for index, color in enumerate(palette.hills):
        ridge = [(x, get_hill_y(x, index, variant)) for x in range(0, WIDTH + 1, 10)]
        draw.polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], fill=color)
    draw_house(draw, 760, get_hill_y(760, 2, variant))
    for x in (230, 390, 1130, 1370):
        draw_tree(draw, x, get_hill_y(x, 2, variant), palette.trees)
    # Halving smooths the edges, which ImageDraw leaves aliased.
    return process_image(BytesIO(encode_jpeg(image.reduce(2))))


def add_demo_image(write: FamilyWrite, member: Member, variant: int = 0) -> UUID:
    """Store a picture as member's upload, and return its media key."""
    key = uuid4()
    store_image(key=key, uploader=member, content=draw_landscape(variant))
    return key
