import shutil
import subprocess

from dev import databases
from dev.api_client import HttpClient
from dev.local_cluster import LocalCluster
from tests.cluster.members import PASSWORD, ClusterMember


def test_database_dump_and_media_files_restore_into_a_working_server(tmp_path_factory):
    source_directory, target_directory = (tmp_path_factory.mktemp(name) for name in ("a", "b"))
    dump_path = target_directory / "basta.dump"
    with databases.create_temporary_database() as database_url:
        databases.migrate_database(database_url)
        with LocalCluster(database_url, source_directory, api_count=1) as source:
            member = ClusterMember(source.api_urls[0])
            listing = member.publish_listing()
            expected_photo = member.http.send_request("GET", listing["photoUrls"][0]).content
            subprocess.run(["pg_dump", "-Fc", "-f", dump_path, database_url], check=True)
            shutil.copytree(source_directory / "media", target_directory / "media")

    with databases.create_temporary_database() as database_url:
        subprocess.run(["pg_restore", "--no-owner", "-d", database_url, dump_path], check=True)
        with LocalCluster(database_url, target_directory, api_count=1) as target:
            credentials = {"email": member.email, "password": PASSWORD}
            tokens = HttpClient(target.api_urls[0]).fetch_json(
                "POST", "/auth/login", json=credentials
            )
            http = HttpClient(target.api_urls[0], tokens["accessToken"])
            restored_listing = http.fetch_json("GET", f"/listings/{listing['id']}")
            restored_photo = http.send_request("GET", restored_listing["photoUrls"][0]).content

    assert (restored_listing, restored_photo) == (listing, expected_photo)
