import pytest


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["moderators", *arguments])


@pytest.fixture
def member(create_member):
    return create_member(email="member@example.com")


def test_grant_opens_the_reports_to_the_member(member, run_command):
    run_command("grant", "Member@Example.com")

    assert member.get("/moderation/reports").status_code == 200


def test_revoke_takes_effect_on_an_existing_session(member, run_command):
    run_command("grant", "member@example.com")

    run_command("revoke", "member@example.com")

    assert member.get("/moderation/reports").status_code == 403


def test_repeated_grant_is_audited_once(member, run_command):
    for _ in range(2):
        run_command("grant", "member@example.com")

    [entry] = member.get("/moderation/audit-log").json["items"]
    assert (entry["action"], entry["moderator"]) == ("moderator_granted", None)


@pytest.mark.usefixtures("member", "stranger")
def test_list_prints_the_moderators(run_command):
    run_command("grant", "member@example.com")

    assert run_command("list").output == "member@example.com\n"


def test_unknown_address_fails_with_a_message(run_command):
    result = run_command("grant", "nobody@example.com")

    assert result.exit_code == 1
    assert "No member has the e-mail address nobody@example.com" in result.output
