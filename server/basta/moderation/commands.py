"""`flask moderators …`: the only way to give or take the moderator role."""

import click
from sqlalchemy import select

from basta.accounts.models import User
from basta.core.database import open_transaction
from basta.moderation.actions import set_moderator_role
from basta.moderation.routes import blueprint


@blueprint.cli.command("grant")
@click.argument("email")
def grant_role(email: str) -> None:
    """Make the member with EMAIL a moderator."""
    update_role(email, is_moderator=True)
    click.echo(f"{email} is a moderator.")


@blueprint.cli.command("revoke")
@click.argument("email")
def revoke_role(email: str) -> None:
    """Take the moderator role from the member with EMAIL."""
    update_role(email, is_moderator=False)
    click.echo(f"{email} is not a moderator.")


@blueprint.cli.command("list")
def list_moderators() -> None:
    """Print the e-mail address of each moderator."""
    with open_transaction() as session:
        emails = session.scalars(select(User.email).where(User.is_moderator).order_by(User.email))
        for email in emails:
            click.echo(email)


def update_role(email: str, *, is_moderator: bool) -> None:
    with open_transaction() as session:
        member = session.scalar(select(User).where(User.email == email.strip().lower()))
        if member is None:
            raise click.ClickException(f"No member has the e-mail address {email}")
        set_moderator_role(session, member, is_moderator=is_moderator)
