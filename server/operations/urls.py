from django.contrib.auth import views as auth_views
from django.urls import path

from operations.sign_in import StaffPasswordResetConfirmView, StaffPasswordResetForm
from operations.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    # Django's admin templates and reset mail refer to these routes by name.
    path(
        "admin/password_reset/",
        auth_views.PasswordResetView.as_view(form_class=StaffPasswordResetForm),
        name="admin_password_reset",
    ),
    path(
        "admin/password_reset/done/",
        auth_views.PasswordResetDoneView.as_view(),
        name="password_reset_done",
    ),
    path(
        "admin/reset/<uidb64>/<token>/",
        StaffPasswordResetConfirmView.as_view(),
        name="password_reset_confirm",
    ),
    path(
        "admin/reset/done/",
        auth_views.PasswordResetCompleteView.as_view(),
        name="password_reset_complete",
    ),
]
