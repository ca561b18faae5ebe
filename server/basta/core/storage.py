"""File storage on disk or in an S3-compatible bucket."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from basta.core.config import Settings


class StorageError(Exception):
    """The storage backend is unreachable or refused the operation."""


class Storage(Protocol):
    def save_file(self, key: str, content: bytes) -> None: ...

    def load_file(self, key: str) -> bytes | None:
        """Return the content, or None if `key` does not exist."""

    def delete_file(self, key: str) -> None:
        """Delete `key`; a key that does not exist is not an error."""


@contextmanager
def translate_storage_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        raise StorageError(f"Storage operation failed for key {key}") from error


class DiskStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def save_file(self, key: str, content: bytes) -> None:
        path = self.root_directory / key
        with translate_storage_errors(key):
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_bytes(content)

    def load_file(self, key: str) -> bytes | None:
        with translate_storage_errors(key):
            try:
                return (self.root_directory / key).read_bytes()
            except FileNotFoundError:
                return None

    def delete_file(self, key: str) -> None:
        with translate_storage_errors(key):
            (self.root_directory / key).unlink(missing_ok=True)


class S3Storage:
    def __init__(self, bucket: str, settings: Settings) -> None:
        secret = settings.s3_secret_access_key
        self.bucket = bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=secret.get_secret_value() if secret else None,
            config=Config(connect_timeout=2, read_timeout=5, retries={"total_max_attempts": 2}),
        )

    def save_file(self, key: str, content: bytes) -> None:
        with translate_storage_errors(key):
            self.client.put_object(Bucket=self.bucket, Key=key, Body=content)

    def load_file(self, key: str) -> bytes | None:
        with translate_storage_errors(key):
            try:
                return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()
            except self.client.exceptions.NoSuchKey:
                return None

    def delete_file(self, key: str) -> None:
        with translate_storage_errors(key):
            self.client.delete_object(Bucket=self.bucket, Key=key)


def create_storage(settings: Settings) -> Storage:
    if settings.s3_bucket:
        return S3Storage(settings.s3_bucket, settings)
    return DiskStorage(settings.media_directory)
