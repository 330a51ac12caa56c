"""Writes photos for the upload benchmark, and prints the memory that processing each one takes.

Usage: python -m dev.sample_photos <output_directory>
"""

import json
import os
import resource
import sys
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context
from pathlib import Path
from typing import Any

import django
from PIL import Image

SAMPLES = {
    "3 MP JPEG, as the app sends": ("small.jpg", (2048, 1536)),
    "48 MP JPEG": ("large.jpg", (8000, 6000)),
    "12 MP HEIC": ("phone.heic", (4000, 3000)),
    "100 MP PNG, the limit": ("limit.png", (10_000, 10_000)),
}
# ru_maxrss counts bytes on macOS, and kilobytes on Linux.
RSS_UNITS_PER_MEGABYTE = 1024**2 if sys.platform == "darwin" else 1024


def write_photo(path: Path, size: tuple[int, int]) -> None:
    channels = [Image.effect_noise((600, 450), 40) for _ in "RGB"]
    # Flat blocks keep the PNG under the upload limit.
    resampling = Image.Resampling.NEAREST if path.suffix == ".png" else Image.Resampling.BICUBIC
    image = Image.merge("RGB", channels).resize(size, resampling)
    image.save(path, enc_params={"preset": "ultrafast"})


def measure_peak_megabytes(process_image: Callable[..., Any], path: Path) -> int:
    baseline = resource.getrusage(resource.RUSAGE_SELF).ru_maxrss
    with path.open("rb") as file:
        process_image(file)
    return (resource.getrusage(resource.RUSAGE_SELF).ru_maxrss - baseline) // RSS_UNITS_PER_MEGABYTE


def run_in_new_process(function: Callable[..., Any], *arguments: Any) -> Any:
    """A process's peak memory never falls, so each step gets a process of its own."""
    with ProcessPoolExecutor(1, mp_context=get_context("fork")) as executor:
        return executor.submit(function, *arguments).result()


def print_samples(output_directory: Path) -> None:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
    django.setup()
    from porchlight.media.processing import process_image

    samples = []
    for name, (file_name, size) in SAMPLES.items():
        path = output_directory / file_name
        run_in_new_process(write_photo, path, size)
        peak_megabytes = run_in_new_process(measure_peak_megabytes, process_image, path)
        samples.append({"name": name, "path": str(path), "peak_megabytes": peak_megabytes})
    print(json.dumps(samples))


if __name__ == "__main__":
    print_samples(Path(sys.argv[1]))
