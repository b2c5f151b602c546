"""Fictional plans, providers, prices and reviews, in the formats that real insurers publish."""
