"""Saved Browse filters, and the alerts for listings that fit them."""
