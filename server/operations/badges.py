from typing import Literal

from django.utils.html import format_html

Severity = Literal["success", "warning", "error", "neutral"]


def render_badge(label: str, severity: Severity) -> str:
    return format_html('<span class="badge badge-{}">{}</span>', severity, label)
