import math

from hypothesis import assume, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from basta.core.geo import Point
from basta.listings.models import Listing
from basta.listings.public_point import compute_public_point
from tests.support.listings import browse_listings, build_listing_row, patch_listing
from tests.support.locations import AMMAN_LAT, AMMAN_LNG

centers = st.builds(
    Point,
    st.floats(-90, 90) | st.sampled_from([0, 89.9, -89.9]),
    st.floats(-180, 180) | st.sampled_from([0, 179.99, -179.99]),
)
radii = st.floats(1, 50)


def compute_reference_distance_km(first, second):
    first_lat, first_lng, second_lat, second_lng = map(math.radians, (*first, *second))
    haversine = (
        math.sin((second_lat - first_lat) / 2) ** 2
        + math.cos(first_lat) * math.cos(second_lat) * math.sin((second_lng - first_lng) / 2) ** 2
    )
    return 2 * 6371.0088 * math.asin(math.sqrt(haversine))


def compute_destination(origin, distance_km, bearing):
    angle, lat = distance_km / 6371.0088, math.radians(origin.lat)
    lat_sine = math.sin(lat) * math.cos(angle) + math.cos(lat) * math.sin(angle) * math.cos(bearing)
    lng_offset = math.atan2(
        math.sin(bearing) * math.sin(angle) * math.cos(lat),
        math.cos(angle) - math.sin(lat) * lat_sine,
    )
    lng = (origin.lng + math.degrees(lng_offset) + 180) % 360 - 180
    return Point(math.degrees(math.asin(max(-1, min(1, lat_sine)))), lng)


@settings(max_examples=60)
@given(center=centers, radius_km=radii)
def test_browse_equals_brute_force_haversine(seller, buyer, open_session, center, radius_km):
    points = [
        compute_destination(center, radius_km * ratio, step * math.pi / 4)
        for ratio in (0.5, 0.99, 1.01, 1.3)
        for step in range(8)
    ]
    rows = [build_listing_row(seller.user_id, lat=lat, lng=lng) for lat, lng in points]
    expected_ids = {
        str(row.id)
        for row, point in zip(rows, points, strict=True)
        if compute_reference_distance_km(center, compute_public_point(point)) <= radius_km
    }
    with open_session() as session:
        session.execute(delete(Listing))
        session.add_all(rows)

    page = browse_listings(buyer, lat=center.lat, lng=center.lng, radiusKm=radius_km, pageSize=200)

    assert {item["id"] for item in page["items"]} == expected_ids


def test_no_response_to_another_member_depends_on_the_exact_point(seller, buyer, create_listing):
    cell_center = compute_public_point(Point(AMMAN_LAT + 0.02, AMMAN_LNG))
    listing = create_listing(seller, type="both", title="Chair", wants="A lamp")
    patch_listing(seller, listing, **cell_center._asdict())
    create_listing(buyer, type="both", title="Lamp", wants="A chair")
    buyer.put(f"/favorites/{listing['id']}")
    offsets = st.floats(-0.002, 0.002)

    @settings(max_examples=30)
    @given(offsets, offsets, radii, st.floats(0, 2 * math.pi), st.floats(-0.3, 0.3))
    def check_responses(lat_offset, lng_offset, radius_km, bearing, boundary_offset_km):
        exact_point = Point(cell_center.lat + lat_offset, cell_center.lng + lng_offset)
        assume(compute_public_point(exact_point) == cell_center)
        # The edge of the viewer's circle passes through the cell or beside it.
        viewer = compute_destination(cell_center, radius_km + boundary_offset_km, bearing)
        browse_path = f"/listings?lat={viewer.lat}&lng={viewer.lng}&radiusKm={radius_km}"
        paths = [
            browse_path,
            f"{browse_path}&q=chair",
            f"/listings/{listing['id']}",
            "/favorites",
            "/matches",
        ]

        def read_responses(point):
            assert patch_listing(seller, listing, **point._asdict()).status_code == 200
            responses = [buyer.get(path) for path in paths]
            assert {response.status_code for response in responses} == {200}
            return [response.json for response in responses]

        assert read_responses(exact_point) == read_responses(cell_center)

    check_responses()
