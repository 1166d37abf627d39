"""Client of the Overpass protocol, which serves OpenStreetMap data."""

from django.conf import settings

from sources.errors import SourceFormatError
from sources.http import parse_json, send_request
from sources.overpass_reply import GolfFeatures, parse_golf_features

QUERY_TIMEOUT_SECONDS = 180
# Overpass queues a request before its own timeout starts.
REQUEST_TIMEOUT_SECONDS = QUERY_TIMEOUT_SECONDS + 60
MAX_REPLY_BYTES = 50_000_000

# Holes are selected by course, not by prefecture, so that a course on a border is complete.
QUERY_TEMPLATE = """\
[out:json][timeout:{timeout_seconds}];
area["ISO3166-2"="JP-{prefecture_code:02}"]->.prefecture;
nwr["leisure"="golf_course"](area.prefecture)->.courses;
.courses map_to_area->.grounds;
(
  .courses;
  way["golf"="hole"](area.grounds);
  nwr["golf"="clubhouse"](area.grounds);
  nwr["building"="clubhouse"](area.grounds);
);
out geom;
"""


def fetch_golf_features(prefecture_code: int) -> GolfFeatures:
    query = QUERY_TEMPLATE.format(
        timeout_seconds=QUERY_TIMEOUT_SECONDS, prefecture_code=prefecture_code
    )
    response = send_request(
        settings.OVERPASS_SOURCE_URL,
        method="POST",
        data={"data": query},
        timeout_seconds=REQUEST_TIMEOUT_SECONDS,
        max_bytes=MAX_REPLY_BYTES,
    )
    features = parse_golf_features(parse_json(response.content))
    # Every prefecture has courses. A server without area data finds none and reports no error.
    if not features.courses:
        raise SourceFormatError(f"Overpass reply has no course in prefecture {prefecture_code}")
    return features
