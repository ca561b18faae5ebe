"""The listings that a member has saved."""
