"""Builders of Overpass `out geom` elements around 35.9 N, 139.4 E. Positions are (lat, lon)."""

SQUARE = [(35.89, 139.39), (35.89, 139.41), (35.91, 139.41), (35.91, 139.39), (35.89, 139.39)]


def create_geometry(positions):
    return [{"lat": lat, "lon": lon} for lat, lon in positions]


def create_way(positions, tags, way_id=1):
    lats, lons = zip(*positions, strict=True)
    bounds = {"minlat": min(lats), "minlon": min(lons), "maxlat": max(lats), "maxlon": max(lons)}
    geometry = create_geometry(positions)
    return {"type": "way", "id": way_id, "bounds": bounds, "geometry": geometry, "tags": tags}


def create_node(position, tags):
    return {"type": "node", "id": 1, "lat": position[0], "lon": position[1], "tags": tags}


def create_boundary(name="試験カントリー倶楽部", positions=SQUARE):
    return create_way(positions, {"leisure": "golf_course", "name": name})


def create_hole(ref, lon=139.4, **tags):
    positions = [(35.9, lon), (35.902, lon + 0.0005), (35.903, lon)]
    return create_way(positions, {"golf": "hole", "ref": ref, **tags})


def create_clubhouse(position=(35.895, 139.405)):
    return create_node(position, {"golf": "clubhouse"})
