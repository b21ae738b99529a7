from io import BytesIO
from typing import IO

from pi_heif import register_heif_opener
from PIL import Image, ImageOps, JpegImagePlugin

from countersign.core.uploads.errors import DamagedFileError, InvalidFileError
from countersign.core.uploads.limits import MAX_IMAGE_MEGAPIXELS

# The only entries of `Image.info` that affect how the pixels look.
RENDERING_KEYS = ("icc_profile", "transparency")
CONVERSION_QUALITY = 85

# Most browsers and older Android phones cannot decode HEIC, and send it unconverted.
register_heif_opener()


class TooManyPixelsError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__(
            f"Image exceeds {MAX_IMAGE_MEGAPIXELS} megapixels.", code="image_too_large"
        )


def encode_pixels(image: Image.Image) -> bytes:
    ImageOps.exif_transpose(image, in_place=True)
    image.info = {key: image.info[key] for key in RENDERING_KEYS if key in image.info}
    output = BytesIO()
    if isinstance(image, JpegImagePlugin.JpegImageFile):
        # The source's quantization tables keep both its quality and its size.
        image.save(
            output,
            "JPEG",
            qtables=image.quantization,
            subsampling=JpegImagePlugin.get_sampling(image),
            icc_profile=image.info.get("icc_profile"),
        )
    elif image.format == "PNG":
        image.save(output, "PNG", compress_level=3)
    else:
        image.convert("RGB").save(
            output, "JPEG", quality=CONVERSION_QUALITY, icc_profile=image.info.get("icc_profile")
        )
    return output.getvalue()


def strip_image_metadata(file: IO[bytes]) -> bytes:
    """Returns the image upright, without location, device data or comments. HEIC becomes JPEG."""
    try:
        with Image.open(file, formats=["JPEG", "PNG", "HEIF"]) as image:
            if image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
                raise TooManyPixelsError
            return encode_pixels(image)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (EOFError, OSError, RuntimeError, SyntaxError, ValueError) as error:
        raise DamagedFileError("image") from error
