"""Re-encodes an upload as a small, upright JPEG without metadata."""

import struct
from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageOps

from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.limits import MAX_PHOTO_BYTES, MAX_PHOTO_MEGAPIXELS

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_OUTPUT_SIZE = (1600, 1600)
JPEG_QUALITY = 82
# Pillow's decoders raise any of these for a damaged file.
DECODING_ERRORS = (LookupError, OSError, SyntaxError, TypeError, ValueError, struct.error)


def encode_photo(upload: bytes) -> bytes:
    if len(upload) > MAX_PHOTO_BYTES:
        message = f"A photo can be up to {MAX_PHOTO_BYTES // 2**20} MB."
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)
    try:
        return encode_jpeg(decode_photo(upload))
    except Image.DecompressionBombError as error:
        message = f"A photo can have up to {MAX_PHOTO_MEGAPIXELS} megapixels."
        raise ApiError(ErrorCode.INVALID_PHOTO, message) from error
    except DECODING_ERRORS as error:
        message = "That file is damaged, or isn't a JPEG, PNG or WebP photo."
        raise ApiError(ErrorCode.INVALID_PHOTO, message) from error


def encode_jpeg(image: Image.Image) -> bytes:
    # A new image has none of the upload's metadata, and gives transparent pixels a background.
    output_image = Image.new("RGB", image.size, "white")
    output_image.paste(image, mask=image)
    output = BytesIO()
    output_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_photo(upload: bytes) -> Image.Image:
    """Return the upright RGBA image, reduced to fit MAX_OUTPUT_SIZE."""
    image: Image.Image = Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)
    # Only the header has been read. Cameras sold as 50 megapixels produce slightly more.
    if image.width * image.height // 1_000_000 > MAX_PHOTO_MEGAPIXELS:
        raise Image.DecompressionBombError(f"size is {image.size}")
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256).convert("L")  # `convert` alone clips.
    image.thumbnail(MAX_OUTPUT_SIZE, reducing_gap=1)  # Decodes a large JPEG at a reduced scale.
    with suppress(*DECODING_ERRORS):  # A photo with damaged EXIF data is still usable.
        ImageOps.exif_transpose(image, in_place=True)
    return image.convert("RGBA")
