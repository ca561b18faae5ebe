"""Deletes an account across every feature, from the app or from a web page."""
