"""Card recognition from pixels. Nothing here uses the database or the settings."""
