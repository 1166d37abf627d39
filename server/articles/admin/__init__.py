from articles.admin.articles import ArticleAdmin
from articles.admin.feeds import FeedAdmin

__all__ = ["ArticleAdmin", "FeedAdmin"]
