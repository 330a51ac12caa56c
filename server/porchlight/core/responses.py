# For a family's images and exports.
PRIVATE_FILE_HEADERS = {
    # The app has its own image cache, which it clears. The system's HTTP cache would outlive that.
    "Cache-Control": "private, no-store",
    # Makes GZipMiddleware skip data that is already compressed.
    "Content-Encoding": "identity",
}
