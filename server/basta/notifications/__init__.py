"""A member's notifications and their wording."""
