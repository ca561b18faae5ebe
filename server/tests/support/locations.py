import math

AMMAN_LAT, AMMAN_LNG = 31.9522, 35.9284
KM_PER_DEGREE = 2 * math.pi * 6371.0088 / 360


def get_latitude_north_of_amman(distance_km):
    return AMMAN_LAT + distance_km / KM_PER_DEGREE
