from basta.accounts.member_summary import serialize_member
from basta.media.schemas import Photo
from basta.media.serializers import serialize_photo
from basta.moderation import schemas
from basta.moderation.models import AuditEntry, Report, Snapshot, SnapshotPhoto


def serialize_report(report: Report) -> schemas.Report:
    return schemas.Report(
        id=report.id,
        reporter_id=report.reporter_id,
        target_type=report.target_type,
        target_id=report.target_id,
        reason=report.reason,
        details=report.details,
        status=report.status,
        reporter=serialize_member(report.reporter),
        reported_member=serialize_member(report.reported_user),
        snapshot=serialize_snapshot(report.snapshot) if report.snapshot else None,
        is_content_removed=report.is_content_removed,
        is_member_suspended=report.reported_user.suspended_at is not None,
        created_at=report.created_at,
        closed_at=report.closed_at,
    )


def serialize_snapshot(snapshot: Snapshot) -> schemas.ReportSnapshot:
    return schemas.ReportSnapshot(
        title=snapshot.title,
        text=snapshot.text,
        message_kind=snapshot.message_kind,
        lat=snapshot.lat,
        lng=snapshot.lng,
        photos=[serialize_snapshot_photo(photo) for photo in snapshot.photos],
    )


def serialize_snapshot_photo(snapshot_photo: SnapshotPhoto) -> Photo:
    """A private photo gets the URL of the moderators' route, since its own would refuse them."""
    photo = serialize_photo(snapshot_photo.upload)
    if snapshot_photo.upload.is_private:
        photo.url = photo.thumbnail_url = (
            f"/moderation/reports/{snapshot_photo.report_id}/photos/{snapshot_photo.upload_id}.jpg"
        )
    return photo


def serialize_audit_entry(entry: AuditEntry) -> schemas.AuditEntry:
    return schemas.AuditEntry(
        id=entry.id,
        action=entry.action,
        moderator=serialize_member(entry.moderator) if entry.moderator else None,
        member=serialize_member(entry.member),
        report_id=entry.report_id,
        created_at=entry.created_at,
    )
