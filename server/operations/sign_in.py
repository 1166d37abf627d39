"""Client identification for django-axes, and the password reset."""

from collections.abc import Iterator
from ipaddress import ip_address
from typing import Any, cast

from axes.utils import reset as reset_sign_in_failures
from django.contrib.auth import views as auth_views
from django.contrib.auth.forms import PasswordResetForm
from django.contrib.auth.models import User
from django.core.cache import cache
from django.http import HttpRequest, HttpResponse
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

RESET_MAIL_INTERVAL_SECONDS = 5 * 60


def get_client_address(request: HttpRequest) -> str | None:
    """Trust only the X-Forwarded-For entries that TRUSTED_PROXY_COUNT proxies appended."""
    try:
        return str(ip_address(BaseThrottle().get_ident(cast(Request, request))))
    except ValueError:
        # django-axes stores the address in an inet column; the username's limit still applies.
        return None


class StaffPasswordResetForm(PasswordResetForm):
    def get_users(self, email: str) -> Iterator[User]:
        """Limit the mails to each staff member, so that the form cannot flood an inbox."""
        for user in cast(Iterator[User], super().get_users(email)):
            key = f"password-reset:{user.pk}"
            if user.is_staff and cache.add(key, True, RESET_MAIL_INTERVAL_SECONDS):
                yield user


class StaffPasswordResetConfirmView(auth_views.PasswordResetConfirmView):
    def form_valid(self, form: Any) -> HttpResponse:
        reset_sign_in_failures(username=form.user.get_username())
        return super().form_valid(form)
