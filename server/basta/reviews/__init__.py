"""Deals, reviews and member profiles."""
