from io import BytesIO

from PIL import Image


def build_image(image_format="JPEG", *, size=(40, 20), mode="RGB", colour="green", **options):
    output = BytesIO()
    Image.new(mode, size, colour).save(output, image_format, **options)
    return output.getvalue()
