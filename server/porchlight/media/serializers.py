from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from porchlight.media.processing import ImageTooLargeError

MAX_FILE_BYTES = 20 * 1024 * 1024


class MediaSerializer(serializers.Serializer):
    key = serializers.UUIDField()
    family_id = serializers.UUIDField(write_only=True)
    # An empty file gets the same refusal as any other file that is not an image.
    file = serializers.FileField(write_only=True, allow_empty_file=True)

    def validate_file(self, file: UploadedFile) -> UploadedFile:
        if (file.size or 0) > MAX_FILE_BYTES:
            raise ImageTooLargeError()
        return file


class MediaQuerySerializer(serializers.Serializer):
    size = serializers.ChoiceField(["full", "thumbnail"], default="full")
