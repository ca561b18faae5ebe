"""Uploaded photos: processing, storage, access control and cleanup."""
