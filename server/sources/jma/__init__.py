"""Client for the layout of the Japan Meteorological Agency's public files."""
