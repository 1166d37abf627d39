from sources.jma.testing import jma  # noqa: F401
