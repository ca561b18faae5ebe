def post_report(member, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": target_id, "reason": "scam"}
    return member.post("/reports", json=body | fields)


def block_member(blocker, blocked):
    return blocker.post("/blocks", json={"userId": blocked.id})
