from typing import Any

from django import forms

from articles.models import MAX_BODY_LENGTH
from images.forms import ACCEPTED_MEDIA_TYPES, ImageModelForm, PhoneImageField


class MarkdownEditor(forms.Textarea):
    template_name = "articles/markdown_editor.html"

    class Media:
        css = {"all": ["articles/markdown-editor.css"]}
        js = ["articles/markdown-editor.js"]

    def get_context(self, *args: Any, **kwargs: Any) -> dict[str, Any]:
        return {
            **super().get_context(*args, **kwargs),
            "accepted_media_types": ACCEPTED_MEDIA_TYPES,
        }


class MarkdownField(forms.CharField):
    def to_python(self, value: Any) -> str:
        # Browsers submit CRLF, which would make every multi-line body count as edited.
        # Only ASCII whitespace is stripped: an ideographic space indents a Japanese paragraph.
        return str(value or "").replace("\r\n", "\n").strip(" \t\n")


class ArticleForm(ImageModelForm):
    class Meta(ImageModelForm.Meta):
        field_classes = {**ImageModelForm.Meta.field_classes, "body": MarkdownField}
        widgets = {"body": MarkdownEditor, "title": forms.TextInput({"size": 60})}


class BodyImageForm(forms.Form):
    image = PhoneImageField()


class PreviewForm(forms.Form):
    body = MarkdownField(required=False, max_length=MAX_BODY_LENGTH)
