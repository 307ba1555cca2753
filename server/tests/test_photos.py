from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from eavelight.errors.exceptions import ApiError
from eavelight.limits import MAX_PHOTO_BYTES
from eavelight.photos.encoding import encode_photo


def encode_image(image_format="JPEG", mode="RGB", size=(40, 20), color=0, **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def build_rotated_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (39.0, 44.0, 21.0)}
    return exif


def upload_photo(network, content, **options):
    return network.put("/photo", data={"photo": (BytesIO(content), "../house.jpg")}, **options)


def download_photo(network):
    return Image.open(BytesIO(network.send("GET", "/photo").data))


def test_member_gets_an_upright_resized_jpeg_without_metadata(network, join_network):
    metadata = {"exif": build_rotated_exif(), "comment": "12 Elm St", "xmp": b"<x>12 Elm St</x>"}
    upload_photo(network, encode_image(size=(3200, 1600), **metadata))

    photo = download_photo(join_network("member"))

    assert (photo.format, photo.size) == ("JPEG", (800, 1600))
    assert all(key.startswith("jfif") for key in photo.info)


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_level"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), 255),
        ("PNG", "I;16", 0x8000, 128),
        ("PNG", "P", (90, 90, 90), 90),
        ("JPEG", "CMYK", (0, 0, 0, 0), 255),
        ("WEBP", "RGB", (90, 90, 90), 90),
    ],
)
def test_color_survives_each_format(network, image_format, mode, color, expected_level):
    upload_photo(network, encode_image(image_format, mode, (4000, 20), color))

    assert download_photo(network).getpixel((0, 0)) == pytest.approx([expected_level] * 3, abs=2)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image("GIF"), encode_image(size=(400, 400))[:-900]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_invalid_file_keeps_the_previous_photo(network, content):
    version = upload_photo(network, encode_image())["photoVersion"]

    upload_photo(network, content, error="invalid_photo")

    assert network.get()["photoVersion"] == version


@pytest.mark.filterwarnings("ignore:::PIL")
@settings(deadline=None, derandomize=True, max_examples=300)
@given(
    st.sampled_from(["JPEG", "PNG", "WEBP"]),
    st.dictionaries(st.integers(0, 199), st.integers(0, 255), max_size=4),
)
def test_damaged_file_is_encoded_or_refused(image_format, bytes_by_index):
    content = bytearray(encode_image(image_format, exif=build_rotated_exif()))
    for index, byte in bytes_by_index.items():
        content[index % len(content)] = byte

    try:
        result = Image.open(BytesIO(encode_photo(bytes(content)))).format
    except ApiError as error:
        result = error.response.code

    assert result in {"JPEG", "invalid_photo"}


@pytest.mark.parametrize("side_length", [7_200, 14_000])
def test_too_many_pixels_are_refused(network, side_length):
    content = encode_image("PNG", "1", (side_length, side_length))

    assert "50 megapixels" in upload_photo(network, content, error="invalid_photo")["message"]


@pytest.mark.parametrize(
    ("excess_byte_count", "error"),
    [(0, None), (1, "payload_too_large"), (2**20, "payload_too_large")],
)
def test_size_limit_is_15_megabytes(network, excess_byte_count, error):
    upload_photo(network, encode_image().ljust(MAX_PHOTO_BYTES + excess_byte_count), error=error)


def test_missing_file_names_the_field(network):
    assert network.get_invalid_fields("PUT", "/photo", data={"photo": "text"}) == ["photo"]


def test_unchanged_photo_is_not_sent_again(network):
    upload_photo(network, encode_image())
    headers = {"If-None-Match": network.send("GET", "/photo").headers["ETag"]}

    assert network.send("GET", "/photo", headers=headers).status_code == 304


def test_replacement_and_deletion_change_the_version(network):
    first = upload_photo(network, encode_image(color="red"))
    second = upload_photo(network, encode_image(color="blue"))
    network.delete("/photo")

    assert first["photoVersion"] != second["photoVersion"]
    assert network.get()["photoVersion"] is None
    network.get("/photo", error="not_found")
