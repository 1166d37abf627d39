"""The endpoints behind the Markdown editor's preview and image button."""

from django import forms
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_POST

from articles.admin.forms import BodyImageForm, PreviewForm
from articles.markdown import render_preview_html


@require_POST
def preview_body(request: HttpRequest) -> JsonResponse:
    form = PreviewForm(request.POST)
    if not form.is_valid():
        return _create_error_response(form, "body")
    html = render_preview_html(form.cleaned_data["body"], request)
    return JsonResponse({"html": html})


@require_POST
def upload_body_image(request: HttpRequest) -> JsonResponse:
    if not any(request.user.has_perm(f"articles.{verb}_article") for verb in ("add", "change")):
        return JsonResponse({"error": "記事を編集する権限がありません。"}, status=403)
    form = BodyImageForm(request.POST, request.FILES)
    if not form.is_valid():
        return _create_error_response(form, "image")
    return JsonResponse({"name": form.cleaned_data["image"]})


def _create_error_response(form: forms.Form, field_name: str) -> JsonResponse:
    return JsonResponse({"error": form.errors[field_name][0]}, status=400)
