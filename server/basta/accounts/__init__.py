"""Members, their credentials, login sessions and preferences."""
