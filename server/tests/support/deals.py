def get_deal(member, conversation):
    return member.get(f"/conversations/{conversation['id']}/deal").json["deal"]


def post_review(member, deal, rating=5, **fields):
    return member.post(f"/deals/{deal['id']}/reviews", json={"rating": rating} | fields)


def get_profile(viewer, member):
    return viewer.get(f"/members/{member.id}").json


def get_reviews(viewer, member):
    return viewer.get(f"/members/{member.id}/reviews").json["items"]
