"""Blocks, reports and the moderators' actions."""
