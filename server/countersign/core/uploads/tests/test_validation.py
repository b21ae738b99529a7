from base64 import b64decode
from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from PIL import ExifTags, Image, PngImagePlugin

from countersign.core.uploads.errors import InvalidFileError
from countersign.core.uploads.names import clean_file_name
from countersign.core.uploads.validation import validate_upload
from dev.sample_files import build_image, build_pdf

PDF, JPEG, PNG = build_pdf(), build_image("JPEG"), build_image("PNG")
# 64 by 32 pixels of one colour.
HEIC = b64decode(
    "AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAaptZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAA"
    "AAAAAAAAAA5waXRtAAAAAAACAAAAEGlkYXQAAAAAAEAAIAAAADhpbG9jAQAAAERAAAIAAQAAAAAAAAHOAAEAAAAAAAAA"
    "HQACAAEAAAAAAAAAAQAAAAAAAAAIAAAAOGlpbmYAAAAAAAIAAAAVaW5mZQIAAAEAAQAAaHZjMQAAAAAVaW5mZQIAAAAA"
    "AgAAZ3JpZAAAAADVaXBycAAAALNpcGNvAAAAc2h2Y0MBA3AAAAAAAAAAAAAe8AD8/fj4AAAPAyAAAQAYQAEMAf//A3AA"
    "AAMAkAAAAwAAAwAeugJAIQABACdCAQEDcAAAAwCQAAADAAADAB6gIIEFlurkprmwIAAAAwAgAAADACEiAAEABkQBwXPA"
    "iQAAABRpc3BlAAAAAAAAAEAAAABAAAAAFGlzcGUAAAAAAAAAQAAAACAAAAAQcGl4aQAAAAADCAgIAAAAGmlwbWEAAAAA"
    "AAAAAgABAoECAAICA4QAAAAaaXJlZgAAAAAAAAAOZGltZwACAAEAAQAAACVtZGF0AAAAGSgBrxOA9SeBP//ftRX/iDav"
    "/Hnl+efLU8A="
)
FILES = {"a.pdf": PDF, "a.jpg": JPEG, "a.png": PNG, "a.heic": HEIC}


def validate_bytes(name, content):
    return validate_upload(ContentFile(content, name))


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Model] = "private device"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private location"
    return exif


@pytest.mark.parametrize(
    ("name", "expected_type"),
    [("a.pdf", "application/pdf"), ("a.jpg", "image/jpeg"), ("a.png", "image/png")],
)
def test_supported_file_is_identified_in_any_letter_case(name, expected_type):
    assert validate_bytes(name.upper(), FILES[name]).format.content_type == expected_type


def test_padded_pdf_is_kept_byte_for_byte():
    content = b"\r\n" + PDF + bytes(8000)

    assert validate_bytes("a.pdf", content).content.read() == content


@pytest.mark.parametrize("kept_share", [0.5, 0.95])
@pytest.mark.parametrize("name", FILES)
def test_truncated_file_is_refused(name, kept_share):
    with pytest.raises(InvalidFileError, match="incomplete or damaged"):
        validate_bytes(name, FILES[name][: int(len(FILES[name]) * kept_share)])


def test_mislabelled_file_names_both_formats():
    with pytest.raises(InvalidFileError, match="named as a PDF but contains a PNG"):
        validate_bytes("scan.pdf", PNG)


def test_web_page_named_as_a_pdf_is_refused():
    with pytest.raises(InvalidFileError, match="named as a PDF but contains something else"):
        validate_bytes("paper.pdf", b"<html>Sign in</html>")


def test_unsupported_type_is_refused():
    with pytest.raises(InvalidFileError, match="Choose a PDF, JPG or PNG file"):
        validate_bytes("thesis.docx", b"PK\x03\x04")


@pytest.mark.parametrize("name", ["Thesis", "Thesis v1.2", "Thesis.html"])
def test_name_ends_with_the_extension_of_the_content(name):
    assert validate_bytes(name, PDF).name == f"{name}.pdf"


@pytest.mark.parametrize("size", [(10_000, 6001), (14_000, 14_000)])
def test_image_over_the_pixel_limit_is_refused(size):
    with pytest.raises(InvalidFileError, match="Image exceeds 60 megapixels"):
        validate_bytes("a.png", encode_image(Image.new("1", size), "PNG"))


def test_jpeg_loses_its_metadata():
    content = build_image(exif=build_exif(), comment="private note", xmp=b"private packet")

    assert content.count(b"private") == 4
    assert b"private" not in validate_bytes("a.jpg", content).content.read()


def test_png_loses_its_metadata():
    text = PngImagePlugin.PngInfo()
    text.add_text("Author", "private name")
    content = build_image("PNG", exif=build_exif(), pnginfo=text)

    assert content.count(b"private") == 3
    assert b"private" not in validate_bytes("a.png", content).content.read()


def test_rotated_photo_is_stored_upright():
    upload = validate_bytes("a.jpg", build_image(exif=build_exif(orientation=6)))

    assert Image.open(upload.content).size == (594, 840)


def test_multi_picture_photo_becomes_a_plain_jpeg():
    content = build_image("MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))])

    assert Image.open(validate_bytes("a.jpg", content).content).format == "JPEG"


def test_heic_photo_becomes_a_jpeg():
    upload = validate_bytes("IMG_0042.HEIC", HEIC)

    assert (upload.name, upload.format.content_type) == ("IMG_0042.jpg", "image/jpeg")
    assert Image.open(upload.content, formats=["JPEG"]).size == (64, 32)


def test_png_keeps_its_transparency():
    content = encode_image(Image.new("P", (4, 4)), "PNG", transparency=0)

    image = Image.open(validate_bytes("a.png", content).content)

    assert image.convert("RGBA").getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("शोध प्रबंध.pdf", "शोध प्रबंध.pdf"),
        ("അവന്\u200d.pdf", "അവന്\u200d.pdf"),
        ("../../settings.pdf", "settings.pdf"),
        ("C:\\Users\\me\\a.pdf", "a.pdf"),
        ("a\r\nb\x00\u202e.pdf", "ab.pdf"),
        ("..", "Document"),
        ("x" * 300 + ".pdf", "x" * 196 + ".pdf"),
    ],
)
def test_file_name_is_cleaned(name, expected):
    assert clean_file_name(name) == expected
