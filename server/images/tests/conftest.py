from images.tests.factories import temporary_storage  # noqa: F401
