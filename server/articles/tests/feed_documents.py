def create_item(guid="1", title="コース探訪", body="<p>本文</p>", extra=""):
    return f"""<item>
        <guid isPermaLink="false">{guid}</guid><title>{title}</title>
        <link>https://partner.test/reviews/{guid}</link>
        <content:encoded><![CDATA[{body}]]></content:encoded>{extra}
    </item>"""


def create_rss(*items, encoding="UTF-8"):
    return f"""<?xml version="1.0" encoding="{encoding}"?>
    <rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"
         xmlns:media="http://search.yahoo.com/mrss/">
        <channel><title>Partner</title>{"".join(items)}</channel>
    </rss>""".encode(encoding)
