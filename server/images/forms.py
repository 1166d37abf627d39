from typing import Any

from django import forms
from django.core.files.base import ContentFile

from images.processing import ACCEPTED_FORMATS, convert_for_phones, validate_byte_count
from images.services import store_converted_image

ACCEPTED_MEDIA_TYPES = ",".join(f"image/{name.lower()}" for name in ACCEPTED_FORMATS)


class PhoneImageField(forms.FileField):
    """Cleans an upload into a storage name. Validators receive the converted WebP file."""

    def to_python(self, data: Any) -> Any:
        upload = super().to_python(data)
        if upload is None:
            return None
        validate_byte_count(upload.size)
        return ContentFile(convert_for_phones(upload.read()), name="upload.webp")

    def clean(self, data: Any, initial: Any = None) -> Any:
        value = super().clean(data, initial)
        if isinstance(value, ContentFile):
            value.seek(0)
            return store_converted_image(value.read())
        return value

    def widget_attrs(self, widget: forms.Widget) -> dict[str, Any]:
        return {**super().widget_attrs(widget), "accept": ACCEPTED_MEDIA_TYPES}


class ImageModelForm(forms.ModelForm[Any]):
    """The form of a model with a file field named `image`."""

    class Meta:
        field_classes: dict[str, type[forms.Field]] = {"image": PhoneImageField}

    def full_clean(self) -> None:
        super().full_clean()
        # A browser empties a file input when the form is shown again.
        if self.errors and "image" in self.files and "image" not in self.errors:
            self.add_error("image", "保存できなかったため、画像をもう一度選んでください。")
