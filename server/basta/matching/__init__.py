"""Swap matches between what members offer and what they want."""
