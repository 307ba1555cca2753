from apiflask.fields import UploadFile

from eavelight.schemas import Schema


class PhotoUpload(Schema):
    """`photo` is a JPEG, PNG or WebP file of up to 15 MB and 50 megapixels."""

    photo: UploadFile
