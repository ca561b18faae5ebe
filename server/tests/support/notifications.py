def list_notifications(member):
    return member.get("/notifications").json["items"]


def get_notification_kinds(member):
    return [item["kind"] for item in list_notifications(member)]


def get_notification_target_ids(member, kind):
    return [item["targetId"] for item in list_notifications(member) if item["kind"] == kind]
