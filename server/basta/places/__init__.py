"""The bundled gazetteer: place search, reverse lookup and country data."""
