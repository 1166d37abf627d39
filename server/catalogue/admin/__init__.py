from catalogue.admin.courses import CourseAdmin
from catalogue.admin.holes import HoleAdmin

__all__ = ["CourseAdmin", "HoleAdmin"]
